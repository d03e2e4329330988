// Whatever is wrong with a request, the reply has the one error shape and names the field.
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { feedBody, foodBody, petBody, stamp, weightBody } from '../../__tests__/support/bodies';
import { client, refused, serverForFile, times } from '../../__tests__/support/harness';

const { server, ownerWithPet, rowsHolding } = await serverForFile();
const { owner, petId } = await ownerWithPet();

it.each(
  [
    ['POST /auth/email', 'email', { email: 'ana@example.com, ben@example.com' }],
    ['POST /auth/email', 'opens', { email: 'ana@example.com', opens: 'elsewhere' }],
    ['POST /auth/session', 'proof.method', { proof: { method: 'password' } }],
    [
      'POST /auth/session',
      'proof.code',
      { proof: { method: 'code', email: owner.email, code: '1' } },
    ],
    ['GET /sync?wait=26', 'wait'],
    ['GET /sync?since=a&since=b', 'since'],
    ['GET /entries?from=2027-02-30&to=2027-03-01', 'from'],
    ['GET /entries?from=2027-01-02&to=2027-01-01', 'to'],
    ['GET /entries?from=2027-01-01&to=2027-02-12', 'to'],
    ['POST /pets', 'pet.name', petBody({ name: 'x'.repeat(31) })],
    ['POST /pets', 'pet.name', petBody({ name: 'a\0b' })],
    ['POST /pets', 'pet.breedId', petBody({ breedId: 'a\0b' })],
    ['POST /pets', 'writeId', { ...petBody(), writeId: '1' }],
    ['POST /foods', 'food.kcalPer100g', foodBody(petId, { kcalPer100g: 1550 })],
    ['POST /entries', 'entry.kg', weightBody(petId, { kg: 4350 })],
    ['POST /entries', 'entry.kg', weightBody(petId, { kg: '4,5' })],
    ['POST /entries', 'entry.note', feedBody(petId, { note: '\ud83d' })],
    [
      'POST /entries',
      'entry.portion.amount',
      feedBody(petId, { portion: { amount: 0, unit: 'g' } }),
    ],
    ['POST /entries', 'editedAt', { ...feedBody(petId), editedAt: 'yesterday' }],
    ['POST /entries/batch', 'writes', { writes: times(501, () => feedBody(petId)) }],
    [
      'POST /entries/batch',
      'writes.1.entry.kcal',
      { writes: [1, -1].map((kcal) => feedBody(petId, { kcal })) },
    ],
    ['POST /assessments', 'steps.2', { ...stamp(), petId, steps: [1, 2, 4] }],
    ['POST /assessments', 'steps', { ...stamp(), petId }],
    ['PUT /plans/:uuid', 'goalWeightKg', { ...stamp(), goalWeightKg: 0 }],
    ['PUT /plans/miso', 'petId', { ...stamp(), goalWeightKg: 4 }],
    ['POST /plans/:uuid/drift', 'planVersion', stamp()],
    ['PATCH /account', 'units', { ...stamp(), units: 'stone' }],
    ['PATCH /household', 'timeZone', { ...stamp(), timeZone: 'Mars/Olympus' }],
    ['DELETE /pets/miso', 'petId'],
    ['DELETE /pets/:uuid/pets/:uuid', 'collection'],
    ['DELETE /pets/:uuid/feeds/1', 'id'],
    ['DELETE /invites/1', 'id'],
    ['POST /invites/accept', 'code', { code: 'ABC' }],
    ['DELETE /members/ana', 'userId'],
  ].map(([route, field, body]) => ({ route, field, body })),
)('$route names $field', async ({ route, field, body }) => {
  const before = await rowsHolding(owner.householdId);
  const reply = await owner.send(route.replaceAll(':uuid', randomUUID()), body);
  expect(reply).toMatchObject(refused('invalid', { field }));
  expect(await rowsHolding(owner.householdId)).toEqual(before);
});

it.each([
  ['no body', 'invalid', ['POST /entries']],
  ['broken JSON', 'invalid', ['POST /entries', '{"entry":']],
  ['another content type', 'invalid', ['POST /entries', '<a/>', { 'Content-Type': 'text/xml' }]],
  ['a broken path', 'invalid', ['DELETE /pets/%zz']],
  ['oversized headers', 'invalid', ['GET /pets', undefined, { Cookie: 'x'.repeat(20_000) }]],
  ['an oversized body', 'too_large', ['POST /entries', { note: 'x'.repeat(2 ** 21) }]],
  ['an unknown route', 'not_found', ['GET /cats']],
])('answers %s with %s', async (_, code, request) => {
  expect(await owner.send(...request)).toMatchObject(refused(code));
});

it('asks for a live token before it reads the body', async () => {
  const reply = await client(server.url, 'unknown').send('POST /entries', '{');
  expect(reply).toMatchObject(refused('unauthenticated'));
});
