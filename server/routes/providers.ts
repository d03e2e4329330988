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
import { clientAddress } from '../http/rateLimit';
import { gives, type Routes } from '../http/schemas';

const REDIRECT = { 303: z.undefined() };

export const providerRoutes: Routes = (app, services, done) => {
  // Only here: any site can post a form, and the rest of the API takes none.
  app.register(formBody);

  app.get('/auth/providers', gives(providerList, 'The providers that are set up'), () => ({
    providers: providerName.options.filter((name) => services.providers[name]),
  }));

  app.get(
    '/auth/providers/:name',
    {
      schema: {
        summary: 'Go to a provider, to sign in',
        params: z.object({ name: providerName }),
        querystring: providerStart,
        response: REDIRECT,
      },
    },
    async (request, reply) => {
      const { params, query } = request;
      const url = await urlAfterStart(services, params.name, query, clientAddress(request));
      return reply.redirect(url, 303);
    },
  );

  app.post(
    CALLBACK_PATH,
    {
      schema: {
        summary: "Pass a provider's answer on to the app",
        consumes: ['application/x-www-form-urlencoded'],
        body: callbackForm,
        response: REDIRECT,
      },
    },
    ({ body }, reply) => reply.redirect(urlAfterCallback(services.settings, body), 303),
  );
  done();
};
