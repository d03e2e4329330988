// The routes by which people come and go: invites, members, sign-out and deleting an account.
import { z } from 'zod';
import { inviteAcceptance, newInvite } from '@core/api/invites';
import { id } from '@core/model/fields';
import { endSession } from '../auth/sessions';
import { deleteAccount } from '../households/deleteAccount';
import { acceptInvite, createInvite, revokeInvite } from '../households/invites';
import { removeMember } from '../households/members';
import { callerOf } from '../http/bearer';
import type { Routes } from '../http/schemas';

export const peopleRoutes: Routes = (app, services, done) => {
  app.post('/invites', { schema: { response: { 200: newInvite } } }, (request) =>
    createInvite(services, callerOf(request)),
  );

  app.delete('/invites/:id', { schema: { params: z.object({ id }) } }, async (request, reply) => {
    await revokeInvite(services, callerOf(request), request.params.id);
    return reply.status(204).send();
  });

  app.post('/invites/accept', { schema: { body: inviteAcceptance } }, async (request, reply) => {
    await acceptInvite(services, callerOf(request), request.body.code, request.ip);
    return reply.status(204).send();
  });

  app.delete(
    '/members/:userId',
    { schema: { params: z.object({ userId: id }) } },
    async (request, reply) => {
      await removeMember(services, callerOf(request), request.params.userId);
      return reply.status(204).send();
    },
  );

  app.delete('/auth/session', async (request, reply) => {
    await endSession(services, callerOf(request));
    return reply.status(204).send();
  });

  app.delete('/account', async (request, reply) => {
    await deleteAccount(services, callerOf(request));
    return reply.status(204).send();
  });
  done();
};
