// Serves the exported web app beside the API.
import { relative } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyPluginAsync, FastifyRequest } from 'fastify';
import { sendNotFound } from './errors';

/** Expo names each file in these after its content. */
const NEVER_CHANGES = /^(_expo|assets)[\\/]/;

const isPageNavigation = ({ method, headers }: FastifyRequest) =>
  ['GET', 'HEAD'].includes(method) && headers.accept?.includes('text/html');

export const webApp: FastifyPluginAsync<{ root: string }> = async (app, { root }) => {
  // @fastify/static picks a compressed copy without saying so to a cache in between.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('Vary', 'Accept-Encoding, Origin');
    done();
  });
  await app.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    // Both come from a file's size and time, which two builds of the page can share.
    etag: false,
    lastModified: false,
    setHeaders(reply, path) {
      const isKept = NEVER_CHANGES.test(relative(root, path));
      reply.setHeader('Cache-Control', isKept ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  // The app is one page that finds its own screen from the address.
  app.setNotFoundHandler((request, reply) => {
    if (isPageNavigation(request)) reply.sendFile('index.html');
    else sendNotFound(request, reply);
  });
};
