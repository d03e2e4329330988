// Keeps what people typed as text in a spreadsheet, in a way that a reader can undo exactly.

// A formula would be run, and bare figures such as 007 or 1/2 would become a number or a date.
// Apostrophes that were typed before either get one more, so that taking one off is never wrong.
// Papa Parse's own `escapeFormulae` cannot be undone, and misses a cell of several lines.
const MISREAD = /^'*(?:[=+\-@\t\r]|\d[\d .,:/%eE+-]*$)/;

export const guardText = (text: string) => (MISREAD.test(text) ? `'${text}` : text);

export const unguardText = (cell: string) =>
  cell.startsWith("'") && MISREAD.test(cell) ? cell.slice(1) : cell;
