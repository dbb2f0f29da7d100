import { createRequire } from 'node:module';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const { version } = createRequire(import.meta.url)('../../package.json');

function transform(route) {
  const { public: isPublic, documentedBody } = route.route.config ?? {};
  const described = jsonSchemaTransform(route);
  if (isPublic) described.schema.security = [];
  // An upload is streamed, so its route checks the fields itself and lists them here by media type.
  if (documentedBody) {
    const forms = Object.entries(documentedBody).map(([type, form]) => [
      type,
      { schema: z.toJSONSchema(form, { io: 'input' }) },
    ]);
    described.schema.body = { content: Object.fromEntries(forms) };
  }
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
