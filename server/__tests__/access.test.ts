// Every route, called with one household's ids by a stranger, an outsider, a member and its owner.
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { editOf, feedBody, foodBody, petBody, stamp, weightBody } from './support/bodies';
import { advance, fromNow } from './support/clock';
import { newAddress, serverForFile, times } from './support/harness';

const registered = [];
const { server, stranger, person, family, rowsHolding } = await serverForFile({
  extend: (app) =>
    app.addHook('onRoute', ({ method, url }) => {
      if (!['HEAD', 'OPTIONS'].includes(method)) registered.push(`${method} ${url}`);
    }),
});

const FOOD_NAME = 'Fed only here';

const pastWeight = (days) => ({
  ...stamp(),
  weights: [{ id: randomUUID(), at: fromNow({ days }), kg: 4.4 }],
});

/** A Pro household with something for every route to act on. */
async function furnishedHome() {
  const { owner, member, petId } = await family();
  await server.grantPro(owner.householdId);
  const { cursor } = await owner.pull();
  const [food, meal] = [foodBody(petId), feedBody(petId, { foodName: FOOD_NAME })];
  await owner.ok('POST /foods', food);
  await owner.ok('POST /entries/batch', { writes: [meal, weightBody(petId, { kg: 4.5 })] });
  await owner.ok('POST /assessments', { ...stamp(), petId, steps: [2, 2, 2] });
  advance({ minutes: 1 });
  await owner.ok('POST /entries/batch', {
    writes: times(3, () => weightBody(petId, { kg: 4.85 })),
  });
  const importId = randomUUID();
  await owner.ok(`POST /pets/${petId}/imports/${importId}`, pastWeight(-300));
  const { pets } = await owner.ok('GET /pets');
  const invite = await owner.ok('POST /invites');
  return { owner, member, petId, cursor, food, meal, invite, importId, plan: pets[0].plan };
}

const day = (days) => fromNow({ days }).slice(0, 10);
const theseDays = () => ({ query: `?from=${day(-1)}&to=${day(1)}` });

// What each of the four gets: an error's code, or else what the call did to that household.
const OPEN = ['nothing', 'nothing', 'nothing', 'nothing'];
const signedIn = (outsider, member, owner) => ['unauthenticated', outsider, member, owner];
const READS = signedIn('nothing', 'reads', 'reads');
const OWN_ACCOUNT = signedIn('nothing', 'changes', 'changes');
const OWN_HOUSEHOLD = signedIn('nothing', 'owner_only', 'changes');
const OWNERS_RECORD = signedIn('not_found', 'owner_only', 'changes');

let daysImported = 0;

const ROUTES = [
  ['GET /health', OPEN],
  ['GET /health/live', OPEN],
  ['POST /auth/email', OPEN, () => ({ body: { email: newAddress() } })],
  [
    'POST /auth/session',
    times(4, () => 'bad_proof'),
    ({ owner }) => ({ body: { proof: { method: 'link', token: owner.token } } }),
  ],
  ['GET /auth/providers', OPEN],
  [
    'GET /auth/providers/:name',
    times(4, () => 'invalid'),
    () => ({
      name: 'apple',
      query: `?redirect_uri=/household&state=a&code_challenge=${'a'.repeat(43)}`,
    }),
  ],
  ['POST /auth/callback', times(4, () => 'invalid'), () => ({ body: { state: '9.a' } })],
  ['DELETE /auth/session', signedIn('nothing', 'nothing', 'nothing')],
  ['GET /sync', READS, ({ cursor }) => ({ query: `?since=${cursor}` })],
  ['GET /entries', READS, theseDays],
  ['GET /export', READS, ({ cursor }) => ({ query: `?since=${cursor}` })],
  ['GET /household', READS],
  ['GET /pets', READS],
  ['GET /pets/:petId/intake', signedIn('pro_only', 'reads', 'reads'), theseDays],
  ['POST /pets', OWN_HOUSEHOLD, ({ petId }) => ({ body: petBody({ id: petId, name: 'Tofu' }) })],
  ['POST /foods', OWNERS_RECORD, ({ food }) => ({ body: { ...food, ...stamp() } })],
  [
    'POST /entries',
    signedIn('not_found', 'changes', 'changes'),
    ({ petId }) => ({ body: feedBody(petId) }),
  ],
  [
    'POST /entries',
    signedIn('not_found', 'not_your_entry', 'changes'),
    ({ meal }) => ({ body: editOf(meal, { kcal: 1 }) }),
  ],
  [
    'POST /entries/batch',
    signedIn('not_found', 'not_your_entry', 'changes'),
    ({ meal }) => ({ body: { writes: [editOf(meal, { kcal: 1 })] } }),
  ],
  [
    'POST /pets/:petId/imports/:importId',
    signedIn('not_found', 'changes', 'changes'),
    () => ({ importId: randomUUID(), body: pastWeight(-200 - daysImported++) }),
  ],
  [
    'POST /pets/:petId/imports/:importId/undo',
    signedIn('nothing', 'not_your_entry', 'changes'),
    ({ importId }) => ({ importId, body: stamp() }),
  ],
  [
    'POST /assessments',
    OWNERS_RECORD,
    ({ petId }) => ({ body: { ...stamp(), petId, vetScore: 7 } }),
  ],
  ['PUT /plans/:petId', OWNERS_RECORD, () => ({ body: { ...stamp(), goalWeightKg: 4.5 } })],
  [
    'POST /plans/:petId/drift',
    OWNERS_RECORD,
    ({ plan }) => ({ body: { ...stamp(), planVersion: plan.version } }),
  ],
  [
    'POST /plans/:petId/slow-loss',
    signedIn('not_found', 'owner_only', 'plan_changed'),
    ({ plan }) => ({ body: { ...stamp(), planVersion: plan.version } }),
  ],
  ['PUT /plans/:petId/status', OWNERS_RECORD, () => ({ body: { ...stamp(), status: 'paused' } })],
  ['PUT /plans/:petId/vet-kcal', OWNERS_RECORD, () => ({ body: { ...stamp(), dailyKcal: 222 } })],
  ['PUT /pets/:petId/health', OWNERS_RECORD, () => ({ body: { ...stamp(), conditions: ['ill'] } })],
  [
    'PUT /pets/:petId/appetite',
    signedIn('not_found', 'changes', 'changes'),
    () => ({ body: { ...stamp(), notEatingSince: fromNow({ days: -1 }) } }),
  ],
  ['POST /pets/:petId/loss-explained', OWNERS_RECORD, () => ({ body: stamp() })],
  ['PATCH /account', OWN_ACCOUNT, () => ({ body: { ...stamp(), displayName: 'Ana' } })],
  ['PATCH /household', OWN_HOUSEHOLD, () => ({ body: { ...stamp(), timeZone: 'Asia/Tokyo' } })],
  ['PUT /household/active-pet', OWNERS_RECORD, ({ petId }) => ({ body: { ...stamp(), petId } })],
  [
    'PUT /household/subscription',
    signedIn('purchase_unconfirmed', 'owner_only', 'purchase_unconfirmed'),
    () => ({ body: { proActive: true, expiresAt: fromNow({ days: 30 }) } }),
  ],
  [
    'POST /pets/:petId/milestones/seen',
    OWN_ACCOUNT,
    () => ({ body: { ...stamp(), types: ['goal'] } }),
  ],
  ['DELETE /pets/:petId', OWN_HOUSEHOLD],
  [
    'DELETE /pets/:petId/:collection/:id',
    OWN_HOUSEHOLD,
    ({ food }) => ({ collection: 'foods', id: food.food.id }),
  ],
  [
    'DELETE /pets/:petId/:collection/:id',
    signedIn('nothing', 'not_your_entry', 'changes'),
    ({ meal }) => ({ collection: 'feeds', id: meal.entry.id }),
  ],
  ['POST /invites', OWN_HOUSEHOLD],
  ['DELETE /invites/:id', OWNERS_RECORD, ({ invite }) => ({ id: invite.id })],
  [
    'POST /invites/accept',
    signedIn('changes', 'bad_invite', 'bad_invite'),
    ({ invite }) => ({ body: invite }),
  ],
  [
    'DELETE /members/:userId',
    signedIn('not_found', 'owner_only', 'owner_cannot_leave'),
    ({ owner }) => ({ userId: owner.id }),
  ],
  [
    'DELETE /members/:userId',
    signedIn('not_found', 'changes', 'not_found'),
    ({ member }) => ({ userId: member.id }),
  ],
  ['DELETE /account', OWN_ACCOUNT],
].map(([route, expected, requestFor = () => ({})]) => ({ route, expected, requestFor }));

async function outcomeOf(caller, { route, requestFor }, home) {
  const { owner, petId } = home;
  const { body, query = '', ...params } = { petId, ...requestFor(home) };
  const before = await rowsHolding(owner.householdId);
  const reply = await caller.send(
    route.replace(/:(\w+)/g, (_, name) => params[name]) + query,
    body,
  );

  if (String(await rowsHolding(owner.householdId)) !== String(before)) return 'changes';
  const error = reply.body.error ?? reply.body.refused?.[0]?.error;
  const traces = [owner.householdId, owner.id, petId, FOOD_NAME];
  const shows = (trace) => JSON.stringify(reply.body).includes(trace);
  return error?.code ?? (traces.some(shows) ? 'reads' : 'nothing');
}

it('lists every route that the server has', () => {
  expect(new Set(ROUTES.map(({ route }) => route))).toEqual(new Set(registered));
});

describe('stranger, outsider, member and owner, in turn', () => {
  it.each(ROUTES)('$route', async (row) => {
    const [home, outsider] = await Promise.all([furnishedHome(), person()]);
    const outcomes = [];
    for (const caller of [stranger, outsider, home.member, home.owner]) {
      outcomes.push(await outcomeOf(caller, row, home));
    }
    expect(outcomes).toEqual(row.expected);
  });
});

it("keeps a household that reuses all of another's ids apart from it", async () => {
  const { owner, petId, food, meal } = await furnishedHome();
  const outsider = await person();
  const before = await rowsHolding(owner.householdId);
  const claims = { householdId: owner.householdId, userId: owner.id };

  await outsider.ok('POST /pets', petBody({ id: petId, name: 'Copy', ...claims }));
  await outsider.ok('POST /foods', food);
  await outsider.ok('POST /entries', { ...meal, entry: { ...meal.entry, kcal: 1, ...claims } });
  expect((await outsider.catchUp()).files[petId]).toMatchObject({
    pet: { name: 'Copy' },
    foods: [{ id: food.food.id }],
    feeds: [{ kcal: 1, userId: outsider.id }],
    weights: [],
    plans: [],
  });
  await outsider.ok(`DELETE /pets/${petId}/feeds/${meal.entry.id}`);
  await outsider.ok(`DELETE /pets/${petId}`);
  expect(await rowsHolding(owner.householdId)).toEqual(before);

  await owner.ok('POST /pets', petBody({ id: petId, name: 'Still here' }));
  expect((await owner.ok('GET /pets')).pets).toMatchObject([{ name: 'Still here' }]);
});
