// The routes that each carry one of core's writes. They only put the write together.
import { randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { batchReceipt, entryBatch, receipt, writes, type Write } from '@core/api/writes';
import { id } from '@core/model/fields';
import { petRef, recordRef, type RecordRef } from '@core/model/ledger';
import { callerOf } from '../http/bearer';
import type { Routes } from '../http/schemas';
import { commitWrite, commitWrites } from '../ledger/commit';

const TYPE = { type: true } as const;
const TYPE_AND_PET = { type: true, petId: true } as const;
const TYPE_AND_IMPORT = { ...TYPE_AND_PET, importId: true } as const;

const petPath = z.object({ petId: id });
const importPath = petPath.extend({ importId: id });
const recordPath = recordRef.extend({ collection: recordRef.shape.collection.exclude(['pets']) });

/** Those whose path names their pet. */
const PET_WRITES = [
  ['PUT', '/plans/:petId', 'setGoal'],
  ['POST', '/plans/:petId/drift', 'correctDrift'],
  ['POST', '/plans/:petId/slow-loss', 'slowLoss'],
  ['PUT', '/plans/:petId/status', 'setPlanStatus'],
  ['PUT', '/plans/:petId/vet-kcal', 'setVetKcal'],
  ['PUT', '/pets/:petId/health', 'setHealth'],
  ['PUT', '/pets/:petId/appetite', 'noteAppetite'],
  ['POST', '/pets/:petId/loss-explained', 'explainLoss'],
  ['POST', '/pets/:petId/milestones/seen', 'seeMilestones'],
] as const;

const takes = <Input extends object>(input: Input) => ({
  schema: { ...input, response: { 200: receipt } },
});

export const writeRoutes: Routes = (app, services, done) => {
  const commit = (request: FastifyRequest, write: Write) =>
    commitWrite(services, callerOf(request), write);
  const remove = (request: FastifyRequest, ref: RecordRef) =>
    commit(request, { type: 'remove', writeId: randomUUID(), editedAt: services.now(), ref });

  app.post('/pets', takes({ body: writes.savePet.omit(TYPE) }), (request) =>
    commit(request, { type: 'savePet', ...request.body }),
  );
  app.post('/foods', takes({ body: writes.saveFood.omit(TYPE) }), (request) =>
    commit(request, { type: 'saveFood', ...request.body }),
  );
  app.post('/entries', takes({ body: writes.saveEntry.omit(TYPE) }), (request) =>
    commit(request, { type: 'saveEntry', ...request.body }),
  );
  app.post(
    '/pets/:petId/imports/:importId',
    takes({ params: importPath, body: writes.importWeights.omit(TYPE_AND_IMPORT) }),
    (request) => commit(request, { type: 'importWeights', ...request.body, ...request.params }),
  );
  app.post(
    '/pets/:petId/imports/:importId/undo',
    takes({ params: importPath, body: writes.undoImport.omit(TYPE_AND_IMPORT) }),
    (request) => commit(request, { type: 'undoImport', ...request.body, ...request.params }),
  );
  app.post('/assessments', takes({ body: writes.assess.omit(TYPE) }), (request) =>
    commit(request, { type: 'assess', ...request.body }),
  );
  for (const [method, url, type] of PET_WRITES) {
    const fields: z.ZodObject = writes[type];
    app.route({
      method,
      url,
      ...takes({ params: petPath, body: fields.omit(TYPE_AND_PET) }),
      handler: (request) =>
        commit(request, writes[type].parse({ type, ...request.body, ...request.params })),
    });
  }
  app.put('/household/active-pet', takes({ body: writes.setActivePet.omit(TYPE) }), (request) =>
    commit(request, { type: 'setActivePet', ...request.body }),
  );
  app.patch('/account', takes({ body: writes.saveProfile.omit(TYPE) }), (request) =>
    commit(request, { type: 'saveProfile', ...request.body }),
  );
  app.patch('/household', takes({ body: writes.setTimeZone.omit(TYPE) }), (request) =>
    commit(request, { type: 'setTimeZone', ...request.body }),
  );

  app.delete('/pets/:petId', takes({ params: petPath }), (request) =>
    remove(request, petRef(request.params.petId)),
  );
  app.delete('/pets/:petId/:collection/:id', takes({ params: recordPath }), (request) =>
    remove(request, request.params),
  );

  app.post(
    '/entries/batch',
    { schema: { body: entryBatch, response: { 200: batchReceipt } } },
    (request) => {
      const batch = request.body.writes.map((write): Write => ({ type: 'saveEntry', ...write }));
      return commitWrites(services, callerOf(request), batch);
    },
  );
  done();
};
