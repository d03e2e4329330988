// What a shared file is called, and the kinds there are.
export const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
};

export type FileType = keyof typeof FILE_TYPES;

// Controls, and the ASCII punctuation that means something in a path, an address or a page.
const UNSAFE = /[^\w'\u00a1-\uffff-]+/g;
// Marks that turn the direction of writing can disguise a file's ending.
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
// At four bytes each, this stays within the 255 bytes that file systems allow.
const MOST_CHARACTERS = 60;

/** `../Zoë 🐈/<b>` as a PNG is `Zoë 🐈 b.png`. */
export function safeFileName(name: string, type: FileType): string {
  const words = name.replace(DIRECTION_MARKS, '').replace(UNSAFE, ' ').trim();
  const short = Array.from(words).slice(0, MOST_CHARACTERS).join('').trim();
  return `${short || 'Tuckwell'}.${type}`;
}
