// Reading the feeds of past days.
import { expect, it } from 'vitest';
import { feedHistory } from '@core/api/sync';
import { feedBody } from '../../__tests__/support/bodies';
import { serverForFile } from '../../__tests__/support/harness';

const { ownerWithPet } = await serverForFile();

it("gives whole days of the household's time zone, a 25-hour one too", async () => {
  const { owner, petId } = await ownerWithPet({ timeZone: 'America/New_York' });
  const inside = ['2026-11-01T04:00:00.000Z', '2026-11-02T04:59:59.999Z'];
  const outside = ['2026-11-01T03:59:59.999Z', '2026-11-02T05:00:00.000Z'];
  const writes = [...outside, ...inside].map((at) => feedBody(petId, { at }));
  const { revision } = await owner.ok('POST /entries/batch', { writes });

  const history = await owner.ok('GET /entries?from=2026-11-01&to=2026-11-01');

  expect(history).toEqual(feedHistory.parse(history));
  expect(history).toMatchObject({ revision, feeds: inside.map((at) => ({ at })) });
  expect((await owner.ok('GET /entries?from=2026-10-01&to=2026-11-11')).feeds).toHaveLength(4);
});
