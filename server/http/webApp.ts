// Serves the exported web app beside the API.
import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sendNotFound } from './errors';

const isPageNavigation = ({ method, headers }: FastifyRequest) =>
  ['GET', 'HEAD'].includes(method) && headers.accept?.includes('text/html');

export function serveWebApp(app: FastifyInstance, root: string) {
  app.register(staticFiles, { root, preCompressed: true });
  // The app is one page that finds its own screen from the address.
  app.setNotFoundHandler((request, reply) => {
    if (isPageNavigation(request)) reply.sendFile('index.html');
    else sendNotFound(request, reply);
  });
}
