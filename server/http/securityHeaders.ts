// What every reply tells a browser that it may not do.
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

export function sendSecurityHeaders(app: FastifyInstance, appUrl: string) {
  const isHttps = appUrl.startsWith('https:');
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        // The API's address and Sentry's are settings of the app's build, unknown to the server.
        connectSrc: ["'self'", 'data:', 'blob:', 'https:', ...(isHttps ? [] : ['http:'])],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // It would cut the window that signs in with Apple or Google off from the app.
    crossOriginOpenerPolicy: false,
    // The operator's other subdomains are not ours to bind.
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
    // These speak only to browsers and plug-ins that are long gone.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  // Not @fastify/helmet, which builds the headers again for each request.
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}
