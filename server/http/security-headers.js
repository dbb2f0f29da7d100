import helmet from 'helmet';

// Fastify's own plugin would work the headers out again for each request.
export function addSecurityHeaders(app, { SENTRY_DSN }) {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      // No upgrade-insecure-requests: it would break plain HTTP on an office network.
      directives: {
        defaultSrc: ["'self'"],
        connectSrc: ["'self'", ...(SENTRY_DSN ? [new URL(SENTRY_DSN).origin] : [])],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, done));
}
