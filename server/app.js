import Fastify, { LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { HOUR } from '../domain/calendar.js';
import { LIMITS } from '../domain/limits.js';
import { guardRoutes } from './accounts/guard.js';
import { routes } from './features.js';
import { healthRoutes } from './http/health.js';
import { describeApi } from './http/openapi.js';
import { replyWithProblem } from './http/problem-reply.js';
import { addSecurityHeaders } from './http/security-headers.js';
import { checkingSerializer, plainSerializer } from './http/serializers.js';
import { serveWebApp } from './http/web-app.js';

// A query of 2,000 characters takes up to 18,000 once percent-encoded, more than Node's default allows.
const MAX_HEADER_BYTES = 64 * 1024;

/** Many clients send this content type with every request, a DELETE included. */
function allowEmptyJson(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
}

/** The Fastify app, apart from its listener. Tests set `checkReplies` to hold each reply to its documented schema. */
export async function buildApp(context, { checkReplies = false } = {}) {
  const app = Fastify({
    loggerInstance: context.log,
    // Addresses hold search words and invite tokens.
    logController: new LogController({ disableRequestLogging: true }),
    // With no line for each request, there is no use for a logger for each.
    childLoggerFactory: (logger) => logger,
    bodyLimit: LIMITS.jsonBodyBytes,
    // Long enough for 50 MB over a poor connection. Without it, a client could hold a request open for ever.
    requestTimeout: HOUR,
    trustProxy: context.config.TRUST_PROXY ?? false,
    http: { maxHeaderSize: MAX_HEADER_BYTES },
    frameworkErrors: replyWithProblem,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(checkReplies ? checkingSerializer : plainSerializer);
  app.setErrorHandler(replyWithProblem);
  allowEmptyJson(app);

  addSecurityHeaders(app, context.config);
  await describeApi(app);
  await app.register(
    async (api) => {
      guardRoutes(api, context);
      for (const plugin of [healthRoutes, ...routes]) api.register(plugin, context);
    },
    { prefix: '/api/v1' },
  );
  await serveWebApp(app);
  return app;
}
