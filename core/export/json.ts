// The whole household as one JSON file, a record a line. Records go out as the model has them, so
// a field or a list added there needs no change here.
import { z } from 'zod';
import { instant, type Instant } from '../model/fields';
import { household, user } from '../model/household';
import { inOrderAdded, type Ledger, type PetFile } from '../model/ledger';
import { batchesOf, type Piece } from './pieces';

/** The version rises when a field is removed or changes its meaning, and not when one is added. */
const FORMAT = { format: 'tuckwell-household', version: 1 };

const head = z.object({ exportedAt: instant, user, household: household.omit({ invites: true }) });

const frame = (text: string): Piece => ({ text, records: 0 });
const property = ([name, value]: [string, unknown]) => `"${name}": ${JSON.stringify(value)}`;

function* petJson({ pet, ...lists }: PetFile): Generator<Piece> {
  yield frame(`\n    {\n      ${property(['pet', pet])}`);
  for (const [name, list] of Object.entries<readonly object[]>(lists)) {
    yield frame(`,\n      "${name}": [`);
    let separator = '';
    for (const batch of batchesOf(list)) {
      const lines = batch.map((record) => `\n        ${JSON.stringify(record)}`);
      yield { text: separator + lines.join(','), records: batch.length };
      separator = ',';
    }
    yield frame(list.length > 0 ? '\n      ]' : ']');
  }
  yield frame('\n    }');
}

export function* householdJson(ledger: Ledger, exportedAt: Instant): Generator<Piece> {
  const properties = Object.entries({ ...FORMAT, ...head.parse({ ...ledger, exportedAt }) });
  yield frame(`{\n  ${properties.map(property).join(',\n  ')},\n  "pets": [`);
  for (const [index, file] of inOrderAdded(ledger.files).entries()) {
    if (index > 0) yield frame(',');
    yield* petJson(file);
  }
  yield frame('\n  ]\n}\n');
}
