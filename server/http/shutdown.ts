// Lets requests finish when the server closes, without waiting on connections kept alive.
import type { FastifyInstance } from 'fastify';

const GRACE_MS = 5000;

export function drainOnClose(app: FastifyInstance) {
  let deadline: NodeJS.Timeout | undefined;

  app.addHook('preClose', (done) => {
    deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
    done();
  });
  // Node closes only the connections that are idle at the moment it is told to stop.
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (deadline) reply.header('Connection', 'close');
    done();
  });
  app.addHook('onClose', (_app, done) => {
    clearTimeout(deadline);
    done();
  });
}
