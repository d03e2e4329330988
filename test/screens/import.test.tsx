// Importing on a phone, with the picker and the file that it copies played by mocks.
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { choose, createWorld, sees, tap, type } from './app';

const mockCache = new Map();
const mockReads = [];

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return {
      size: mockCache.get(uri).length,
      bytes: async () => mockReads.push(uri) && mockCache.get(uri),
      delete: () => mockCache.delete(uri),
    };
  },
}));

async function pick(text) {
  const uri = 'file:///cache/DocumentPicker/1.csv';
  mockCache.set(uri, new TextEncoder().encode(text));
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri, name: 'Biscuit.csv' }],
  });
  await tap('Choose a file');
}

it('asks, reviews, saves and undoes, and leaves no copy of the file', async () => {
  const world = createWorld();
  await world.openAsAnn('/import-weights');
  const weights = () => world.file.weights.map(({ at, kg }) => `${at.slice(0, 10)} ${kg}`);
  const before = weights();

  await pick('\ufeffDate,Weight (kg)\n03/04/2026,46\n03/11/2026,45.5\nsoon,45');
  expect(mockCache.size).toBe(0);
  await choose(/^Month first/);
  sees(/would be unusual for Biscuit/);
  sees('Line 4');

  await tap(/^Unit/);
  await choose(/^Pounds/);
  expect(screen.queryByText(/would be unusual/)).toBeNull();
  await tap('Import 2 weights');
  sees('2 weights imported');
  expect(weights()).toEqual(['2026-03-04 20.865', '2026-03-11 20.638', ...before]);

  await tap('Undo import');
  expect(weights()).toEqual(before);
});

it('saves doubtful weights only once that is confirmed', async () => {
  const world = createWorld();
  await world.openAsAnn('/import-weights');
  await tap('Paste rows');
  await type('Rows', '1 Mar 2027\t4.3 kg');
  await tap('Continue');
  await tap('Import 1 weight');
  await tap('Look again');
  expect(world.file.weights).toHaveLength(1);
  await tap('Import 1 weight');
  await tap('Import anyway');
  expect(world.file.weights).toHaveLength(2);
});

it('says why a file was not read, and refuses a large one unread', async () => {
  await createWorld().openAsAnn('/import-weights');
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await tap('Choose a file');
  expect(screen.queryByText('This could not be read')).toBeNull();

  getDocumentAsync.mockRejectedValueOnce(new Error('FileNotFoundException'));
  await tap('Choose a file');
  sees(/download it first/);

  mockReads.length = 0;
  await pick('x'.repeat(6_000_000));
  sees(/It is over 5 MB/);
  expect([mockReads, mockCache.size]).toEqual([[], 0]);
});
