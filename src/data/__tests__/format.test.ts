// A cache too small even for recent feeding claims only the days that it holds whole.
import { expect, it } from 'vitest';
import { applyChanges } from '@core/model/applyChanges';
import { addPet, daysAgo, logMeal, times } from '../../../test/sync/support/intents';
import { fromStored, MAX_CACHE_BYTES, toStored } from '../cache/format';
import { onwardFrom } from '../ledger/feedSpans';

it('leaves out the oldest feeding, and says from which day it is whole', () => {
  const { pet } = addPet();
  const now = daysAgo(0);
  const feeds = times(5000, (index) => {
    const { entry } = logMeal(pet.id, { at: daysAgo(index / 160), note: '猫'.repeat(270) + index });
    return { collection: 'feeds', record: { ...entry, userId: null, editedAt: now } };
  });
  const files = applyChanges({}, [{ collection: 'pets', record: pet }, ...feeds]);
  const ledger = { household: { timeZone: 'UTC' }, files };

  const { head, chunks } = toStored({ ledger, feedSpans: onwardFrom('2020-01-01') }, now);
  const texts = chunks.map(({ text }) => text);
  expect(Buffer.byteLength(texts.join())).toBeLessThan(MAX_CACHE_BYTES);

  const read = fromStored(head, texts);
  const claimed = (file) => file.feeds.filter(({ at }) => at >= read.feedSpans[0].from);
  expect(read.partial).toBe(true);
  expect(claimed(files[pet.id]).length).toBeGreaterThan(2000);
  expect(claimed(read.ledger.files[pet.id])).toEqual(claimed(files[pet.id]));
});
