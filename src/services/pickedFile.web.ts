import type * as Native from './pickedFile';

export const PICKED_TYPES: typeof Native.PICKED_TYPES = [
  'text/*',
  '.csv',
  '.tsv',
  '.txt',
  '.xlsx',
  '.xls',
  '.ods',
  '.numbers',
];

export const openPicked: typeof Native.openPicked = ({ uri, file = new Blob() }) => ({
  size: file.size,
  bytes: async () => new Uint8Array(await file.arrayBuffer()),
  close: () => URL.revokeObjectURL(uri),
});
