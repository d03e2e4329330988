// The routes by which people come and go: invites, members, sign-out and deleting an account.
import { z } from 'zod';
import { inviteAcceptance, newInvite } from '@core/api/invites';
import { id } from '@core/model/fields';
import { endSession } from '../auth/sessions';
import { deleteAccount } from '../households/deleteAccount';
import { acceptInvite, createInvite, revokeInvite } from '../households/invites';
import { removeMember } from '../households/members';
import { callerOf } from '../http/bearer';
import { clientAddress } from '../http/rateLimit';
import { gives, givesNothing, type Routes } from '../http/schemas';

export const peopleRoutes: Routes = (app, services, done) => {
  app.post('/invites', gives(newInvite, 'Make an invite'), (request) =>
    createInvite(services, callerOf(request)),
  );

  app.delete(
    '/invites/:id',
    givesNothing('Revoke an invite', { params: z.object({ id }) }),
    async (request, reply) => {
      await revokeInvite(services, callerOf(request), request.params.id);
      return reply.status(204).send();
    },
  );

  app.post(
    '/invites/accept',
    givesNothing('Join a household', { body: inviteAcceptance }),
    async (request, reply) => {
      await acceptInvite(services, callerOf(request), request.body.code, clientAddress(request));
      return reply.status(204).send();
    },
  );

  app.delete(
    '/members/:userId',
    givesNothing('Remove a member, or leave', { params: z.object({ userId: id }) }),
    async (request, reply) => {
      await removeMember(services, callerOf(request), request.params.userId);
      return reply.status(204).send();
    },
  );

  app.delete('/auth/session', givesNothing('Revoke this token'), async (request, reply) => {
    await endSession(services, callerOf(request));
    return reply.status(204).send();
  });

  app.delete('/account', givesNothing('Delete this account'), async (request, reply) => {
    await deleteAccount(services, callerOf(request));
    return reply.status(204).send();
  });
  done();
};
