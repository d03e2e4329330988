// The routes that each carry one of core's writes. They only put the write together.
import { randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { fieldsInPath, WRITE_ROUTES, type RoutedType } from '@core/api/writeRoutes';
import { batchReceipt, entryBatch, receipt, writes, type Write } from '@core/api/writes';
import { id } from '@core/model/fields';
import { petRef, recordRef, type RecordRef } from '@core/model/ledger';
import { callerOf } from '../http/bearer';
import { gives, type Routes } from '../http/schemas';
import { commitWrite, commitWrites } from '../ledger/commit';

const SUMMARIES: Record<RoutedType, string> = {
  savePet: 'Add or edit a pet',
  saveFood: 'Add or edit a food',
  saveEntry: 'Log or edit a weight or a feed',
  importWeights: 'Add past weights',
  undoImport: 'Delete what an import added',
  assess: 'Store a body check',
  setGoal: 'Set the goal',
  correctDrift: 'Take the offer made after a drift',
  slowLoss: 'Take the offer made after a fast loss',
  setPlanStatus: 'Pause or resume the plan',
  setVetKcal: "Set the vet's daily figure",
  setHealth: 'Answer the health questions',
  noteAppetite: 'Say whether a pet is eating',
  explainLoss: 'Say that a loss has a known cause',
  seeMilestones: 'Mark celebrations as seen',
  setActivePet: 'Choose the pet that stays active on Free',
  saveProfile: 'Set your name or units',
  setTimeZone: 'Set the time zone',
};

const petPath = z.object({ petId: id });
const recordPath = recordRef.extend({ collection: recordRef.shape.collection.exclude(['pets']) });

/** A write's schema, parted between its route's path and body. */
function inputOf(fields: z.ZodObject, path: string) {
  const inPath: object = Object.fromEntries(
    fieldsInPath(path).map((name) => [name, true as const]),
  );
  return { params: fields.pick(inPath), body: fields.omit({ ...inPath, type: true }) };
}

const takes = <Input extends object>(summary: string, input: Input) =>
  gives(receipt, summary, input);

export const writeRoutes: Routes = (app, services, done) => {
  const commit = (request: FastifyRequest, write: Write) =>
    commitWrite(services, callerOf(request), write);
  const remove = (request: FastifyRequest, ref: RecordRef) =>
    commit(request, { type: 'remove', writeId: randomUUID(), editedAt: services.now(), ref });

  for (const type of Object.keys(WRITE_ROUTES) as RoutedType[]) {
    const [method, url] = WRITE_ROUTES[type];
    app.route({
      method,
      url,
      ...takes(SUMMARIES[type], inputOf(writes[type], url)),
      // Between them, the two have been checked against the whole of the write's schema.
      handler: (request) => commit(request, { type, ...request.body, ...request.params } as Write),
    });
  }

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
