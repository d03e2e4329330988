// The routes that each carry one of core's writes. They only put the write together.
import { randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { batchReceipt, entryBatch, receipt, writes, type Write } from '@core/api/writes';
import { id } from '@core/model/fields';
import { petRef, recordRef, type RecordRef } from '@core/model/ledger';
import { callerOf } from '../http/bearer';
import { gives, type Routes } from '../http/schemas';
import { commitWrite, commitWrites } from '../ledger/commit';

const TYPE = { type: true } as const;
const TYPE_AND_PET = { type: true, petId: true } as const;
const TYPE_AND_IMPORT = { ...TYPE_AND_PET, importId: true } as const;

const petPath = z.object({ petId: id });
const importPath = petPath.extend({ importId: id });
const recordPath = recordRef.extend({ collection: recordRef.shape.collection.exclude(['pets']) });

/** Those whose path names their pet. */
const PET_WRITES = [
  ['PUT', '/plans/:petId', 'setGoal', 'Set the goal'],
  ['POST', '/plans/:petId/drift', 'correctDrift', 'Take the offer made after a drift'],
  ['POST', '/plans/:petId/slow-loss', 'slowLoss', 'Take the offer made after a fast loss'],
  ['PUT', '/plans/:petId/status', 'setPlanStatus', 'Pause or resume the plan'],
  ['PUT', '/plans/:petId/vet-kcal', 'setVetKcal', "Set the vet's daily figure"],
  ['PUT', '/pets/:petId/health', 'setHealth', 'Answer the health questions'],
  ['PUT', '/pets/:petId/appetite', 'noteAppetite', 'Say whether a pet is eating'],
  ['POST', '/pets/:petId/loss-explained', 'explainLoss', 'Say that a loss has a known cause'],
  ['POST', '/pets/:petId/milestones/seen', 'seeMilestones', 'Mark celebrations as seen'],
] as const;

const takes = <Input extends object>(summary: string, input: Input) =>
  gives(receipt, summary, input);

export const writeRoutes: Routes = (app, services, done) => {
  const commit = (request: FastifyRequest, write: Write) =>
    commitWrite(services, callerOf(request), write);
  const remove = (request: FastifyRequest, ref: RecordRef) =>
    commit(request, { type: 'remove', writeId: randomUUID(), editedAt: services.now(), ref });

  app.post('/pets', takes('Add or edit a pet', { body: writes.savePet.omit(TYPE) }), (request) =>
    commit(request, { type: 'savePet', ...request.body }),
  );
  app.post('/foods', takes('Add or edit a food', { body: writes.saveFood.omit(TYPE) }), (request) =>
    commit(request, { type: 'saveFood', ...request.body }),
  );
  app.post(
    '/entries',
    takes('Log or edit a weight or a feed', { body: writes.saveEntry.omit(TYPE) }),
    (request) => commit(request, { type: 'saveEntry', ...request.body }),
  );
  app.post(
    '/pets/:petId/imports/:importId',
    takes('Add past weights', {
      params: importPath,
      body: writes.importWeights.omit(TYPE_AND_IMPORT),
    }),
    (request) => commit(request, { type: 'importWeights', ...request.body, ...request.params }),
  );
  app.post(
    '/pets/:petId/imports/:importId/undo',
    takes('Delete what an import added', {
      params: importPath,
      body: writes.undoImport.omit(TYPE_AND_IMPORT),
    }),
    (request) => commit(request, { type: 'undoImport', ...request.body, ...request.params }),
  );
  app.post(
    '/assessments',
    takes('Store a body check', { body: writes.assess.omit(TYPE) }),
    (request) => commit(request, { type: 'assess', ...request.body }),
  );
  for (const [method, url, type, summary] of PET_WRITES) {
    const fields: z.ZodObject = writes[type];
    app.route({
      method,
      url,
      ...takes(summary, { params: petPath, body: fields.omit(TYPE_AND_PET) }),
      handler: (request) =>
        commit(request, writes[type].parse({ type, ...request.body, ...request.params })),
    });
  }
  app.put(
    '/household/active-pet',
    takes('Choose the pet that stays active on Free', { body: writes.setActivePet.omit(TYPE) }),
    (request) => commit(request, { type: 'setActivePet', ...request.body }),
  );
  app.patch(
    '/account',
    takes('Set your name or units', { body: writes.saveProfile.omit(TYPE) }),
    (request) => commit(request, { type: 'saveProfile', ...request.body }),
  );
  app.patch(
    '/household',
    takes('Set the time zone', { body: writes.setTimeZone.omit(TYPE) }),
    (request) => commit(request, { type: 'setTimeZone', ...request.body }),
  );

  app.delete(
    '/pets/:petId',
    takes('Delete a pet and its records', { params: petPath }),
    (request) => remove(request, petRef(request.params.petId)),
  );
  app.delete(
    '/pets/:petId/:collection/:id',
    takes('Delete a food, a weight or a feed', { params: recordPath }),
    (request) => remove(request, request.params),
  );

  app.post(
    '/entries/batch',
    gives(batchReceipt, 'Log or edit many entries, in order', { body: entryBatch }),
    (request) => {
      const batch = request.body.writes.map((write): Write => ({ type: 'saveEntry', ...write }));
      return commitWrites(services, callerOf(request), batch);
    },
  );
  done();
};
