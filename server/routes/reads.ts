// The routes that read the caller's household.
import { z } from 'zod';
import { exportPage, exportQuery } from '@core/api/export';
import { intake, period } from '@core/api/intake';
import { feedHistory, feedSpan, syncPage, syncQuery } from '@core/api/sync';
import { id } from '@core/model/fields';
import { household } from '@core/model/household';
import { pet } from '@core/model/pet';
import { plan } from '@core/model/plan';
import { callerOf } from '../http/bearer';
import type { Routes } from '../http/schemas';
import { readFeedHistory, readIntake, readPets } from '../ledger/reads';
import { readExportPage } from '../sync/export';
import { pull } from '../sync/pull';

const petList = z.object({ pets: z.array(pet.extend({ plan: plan.nullable() })) });

export const readRoutes: Routes = (app, services, done) => {
  app.get(
    '/sync',
    { schema: { querystring: syncQuery, response: { 200: syncPage } } },
    (request, reply) => pull(services, callerOf(request), request.query, reply.raw),
  );

  app.get(
    '/entries',
    { schema: { querystring: feedSpan, response: { 200: feedHistory } } },
    (request) => readFeedHistory(services, callerOf(request), request.query),
  );

  app.get(
    '/export',
    { schema: { querystring: exportQuery, response: { 200: exportPage } } },
    (request) => readExportPage(services, callerOf(request), request.query),
  );

  app.get(
    '/household',
    { schema: { response: { 200: household } } },
    (request) => callerOf(request).household,
  );

  app.get('/pets', { schema: { response: { 200: petList } } }, async (request) => ({
    pets: await readPets(services, callerOf(request)),
  }));

  app.get(
    '/pets/:petId/intake',
    { schema: { params: z.object({ petId: id }), querystring: period, response: { 200: intake } } },
    (request) => readIntake(services, callerOf(request), request.params.petId, request.query),
  );
  done();
};
