import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import { Problem } from '../errors.js';

const WEB_BUILD = fileURLToPath(new URL('../../web', import.meta.url));
const HASHED_NAME = /[.-][0-9a-f]{32}\./;

/** Serves the app's web build, with its page for every address that the app itself routes. */
export async function serveWebApp(app) {
  await app.register(staticFiles, { root: WEB_BUILD, preCompressed: true, cacheControl: false, suppressWarning: true });
  app.addHook('onSend', async (request, reply) => {
    if (reply.hasHeader('cache-control')) return;
    const neverChanges = reply.statusCode === 200 && HASHED_NAME.test(request.url);
    reply.header('cache-control', neverChanges ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  app.setNotFoundHandler(async (request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!wantsPage || request.url.startsWith('/api/')) throw new Problem('not_found');
    return reply.sendFile('index.html');
  });
}
