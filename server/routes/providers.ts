// The routes that take a browser to Apple or Google and back. They need no token.
import formBody from '@fastify/formbody';
import { z } from 'zod';
import { providerList, providerName, providerStart } from '@core/api/auth';
import {
  CALLBACK_PATH,
  callbackForm,
  urlAfterCallback,
  urlAfterStart,
} from '../auth/providers/redirects';
import type { Routes } from '../http/schemas';

export const providerRoutes: Routes = (app, services, done) => {
  // Only here: any site can post a form, and the rest of the API takes none.
  app.register(formBody);
  app.addHook('onRequest', (_request, reply, next) => {
    reply.header('Cache-Control', 'no-store');
    next();
  });

  app.get('/auth/providers', { schema: { response: { 200: providerList } } }, () => ({
    providers: providerName.options.filter((name) => services.providers[name]),
  }));

  app.get(
    '/auth/providers/:name',
    { schema: { params: z.object({ name: providerName }), querystring: providerStart } },
    async ({ params, query, ip }, reply) =>
      reply.redirect(await urlAfterStart(services, params.name, query, ip), 303),
  );

  app.post(CALLBACK_PATH, { schema: { body: callbackForm } }, ({ body }, reply) =>
    reply.redirect(urlAfterCallback(services.settings, body), 303),
  );
  done();
};
