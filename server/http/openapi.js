import { createRequire } from 'node:module';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const { version } = createRequire(import.meta.url)('../../package.json');

function transform(route) {
  const described = jsonSchemaTransform(route);
  if (route.route.config?.public) described.schema.security = [];
  return described;
}

/** Serves the reference at /api/docs, and its OpenAPI document at /api/docs/json. */
export async function describeApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'EWMS API', version },
      servers: [{ url: '/api/v1' }],
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ accessToken: [] }],
    },
    transform,
  });
  await app.register(swaggerUi, { routePrefix: '/api/docs' });
}
