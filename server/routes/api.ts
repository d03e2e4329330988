// The whole API: its routes, and what a request must pass to reach each group of them.
import type { FastifyPluginAsync } from 'fastify';
import { requireSession } from '../http/bearer';
import { createRateLimit } from '../http/rateLimit';
import { applyZodSchemas } from '../http/schemas';
import type { Services } from '../services';
import { healthRoutes } from './health';
import { peopleRoutes } from './people';
import { providerRoutes } from './providers';
import { readRoutes } from './reads';
import { signInRoutes } from './signIn';
import { subscriptionRoutes } from './subscription';
import { writeRoutes } from './writes';

export const OPEN_ROUTES = { 'Sign-in': signInRoutes, 'Apple and Google': providerRoutes };

export const SIGNED_IN_ROUTES = {
  Reads: readRoutes,
  Writes: writeRoutes,
  People: peopleRoutes,
  Pro: subscriptionRoutes,
};

export const apiRoutes: FastifyPluginAsync<Services> = async (api, services) => {
  applyZodSchemas(api);
  api.decorateRequest('caller', null);
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('Cache-Control', 'no-store');
    done();
  });
  const count = await createRateLimit(api, services.settings.requestsPerMinute);

  await api.register(healthRoutes, services);
  await api.register(async (open) => {
    open.addHook('onRequest', count);
    for (const routes of Object.values(OPEN_ROUTES)) await open.register(routes, services);
  });
  await api.register(async (signedIn) => {
    requireSession(signedIn, services, count);
    for (const routes of Object.values(SIGNED_IN_ROUTES)) await signedIn.register(routes, services);
  });
};
