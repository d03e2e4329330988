// The columns of each CSV file. Programs read these headings, so they are never translated.
import type { Ledger } from '../model/ledger';
import { personCell, textCell, weightCell } from './cells';
import { csvOf } from './csv';

export function weightsCsv(ledger: Ledger) {
  const { units } = ledger.user;
  return csvOf(ledger, {
    itemsOf: (file) => file.weights,
    timeOf: ({ at }) => at,
    columns: {
      [`Weight (${units})`]: ({ kg }) => weightCell(kg, units),
      Note: ({ note }) => textCell(note),
      'Logged by': ({ userId }) => personCell(userId, ledger.household),
    },
  });
}
