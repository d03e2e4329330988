export const textOf = (pieces) => Array.from(pieces, ({ text }) => text).join('');
