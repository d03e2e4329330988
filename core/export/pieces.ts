// A file is made in pieces, so that years of records neither fill one string nor hold up the screen.

export interface Piece {
  text: string;
  /** How many of the pets' records the text holds. */
  records: number;
}

const RECORDS_PER_PIECE = 1000;

export function* batchesOf<Item>(items: readonly Item[]) {
  for (let start = 0; start < items.length; start += RECORDS_PER_PIECE) {
    yield items.slice(start, start + RECORDS_PER_PIECE);
  }
}
