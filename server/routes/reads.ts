// The routes that read the caller's household.
import compress from '@fastify/compress';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { exportPage, exportQuery } from '@core/api/export';
import { intake, period } from '@core/api/intake';
import { feedHistory, feedSpan, syncPage, syncQuery } from '@core/api/sync';
import { id } from '@core/model/fields';
import { household } from '@core/model/household';
import { pet } from '@core/model/pet';
import { plan } from '@core/model/plan';
import { callerOf } from '../http/bearer';
import { gives } from '../http/schemas';
import { readFeedHistory, readIntake, readPets } from '../ledger/reads';
import type { Services } from '../services';
import { readExportPage } from '../sync/export';
import { pull } from '../sync/pull';

const petList = z.object({ pets: z.array(pet.extend({ plan: plan.nullable() })) });

/** Below this, a reply fits in a few packets as it is. */
const COMPRESS_FROM_BYTES = 4096;

export const readRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
  await app.register(compress, { threshold: COMPRESS_FROM_BYTES, globalDecompression: false });

  app.get(
    '/sync',
    gives(syncPage, 'What has changed since a cursor', { querystring: syncQuery }),
    (request, reply) => pull(services, callerOf(request), request.query, reply.raw),
  );

  app.get(
    '/entries',
    gives(feedHistory, 'The feeding of some days', { querystring: feedSpan }),
    (request) => readFeedHistory(services, callerOf(request), request.query),
  );

  app.get(
    '/export',
    gives(exportPage, 'A page of the whole history', { querystring: exportQuery }),
    (request) => readExportPage(services, callerOf(request), request.query),
  );

  app.get(
    '/household',
    gives(household, 'The household, its tier and its people'),
    (request) => callerOf(request).household,
  );

  app.get('/pets', gives(petList, 'The pets, each with its plan'), async (request) => ({
    pets: await readPets(services, callerOf(request)),
  }));

  app.get(
    '/pets/:petId/intake',
    gives(intake, 'What a pet ate, by day and by food', {
      params: z.object({ petId: id }),
      querystring: period,
    }),
    (request) => readIntake(services, callerOf(request), request.params.petId, request.query),
  );
};
