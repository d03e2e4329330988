// The routes that need no token: signing in, and the health check.
import { z } from 'zod';
import { mailRequest, session, sessionRequest } from '@core/api/auth';
import { sendMailProof } from '../auth/mailProof';
import { signIn } from '../auth/signIn';
import type { Routes } from '../http/schemas';

export const openRoutes: Routes = (app, services, done) => {
  app.post('/auth/email', { schema: { body: mailRequest } }, async ({ body, ip }, reply) => {
    await sendMailProof(services, body, ip);
    return reply.status(204).send();
  });

  app.post(
    '/auth/session',
    { schema: { body: sessionRequest, response: { 200: session } } },
    ({ body, ip }) => signIn(services, body, ip),
  );

  app.get(
    '/health',
    { logLevel: 'warn', schema: { response: { 200: z.object({ ok: z.boolean() }) } } },
    async (_request, reply) => {
      await services.pool.query('select 1');
      return reply.header('Cache-Control', 'no-store').send({ ok: true });
    },
  );
  done();
};
