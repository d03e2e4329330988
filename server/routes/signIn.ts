// Signing in, which needs no token.
import { mailRequest, session, sessionRequest } from '@core/api/auth';
import { sendMailProof } from '../auth/mailProof';
import { signIn } from '../auth/signIn';
import { clientAddress } from '../http/rateLimit';
import { gives, givesNothing, type Routes } from '../http/schemas';

export const signInRoutes: Routes = (app, services, done) => {
  app.post(
    '/auth/email',
    givesNothing('Mail a link and a code', { body: mailRequest }),
    async (request, reply) => {
      await sendMailProof(services, request.body, clientAddress(request));
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/session',
    gives(session, 'Trade a proof for a token, and make a new account', { body: sessionRequest }),
    (request) => signIn(services, request.body, clientAddress(request)),
  );
  done();
};
