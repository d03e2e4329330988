// Turns away requests with no live bearer token, before their body is read.
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { refusal } from '@core/api/errors';
import type { Caller } from '../auth/caller';
import { resumeSession } from '../auth/sessions';
import type { Services } from '../services';
import type { CountRequest } from './rateLimit';

export function requireSession(app: FastifyInstance, services: Services, count: CountRequest) {
  app.addHook('onRequest', async (request) => {
    try {
      const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      if (!token) throw refusal('unauthenticated', 'Send a token as Authorization: Bearer');
      request.setDecorator('caller', await resumeSession(services, token));
    } finally {
      // Against the person if the token is good, and otherwise against the address.
      await count(request);
    }
  });
}

export const callerOf = (request: FastifyRequest) => request.getDecorator<Caller>('caller');
