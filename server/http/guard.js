import { hasPermission } from '../../domain/permissions.js';
import { actorOfToken } from '../accounts/actor.js';
import { Problem, authorise } from './errors.js';

export const bearerTokenOf = (request) => /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Every route needs a signed-in `request.actor` unless its config says `public`; `permission` narrows it further. */
export function guardRoutes(api, { db }) {
  api.decorateRequest('actor', null);
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { public: isPublic, permission } = request.routeOptions.config;
    if (isPublic) return;
    const token = bearerTokenOf(request);
    request.actor = token && (await actorOfToken(db.read, token));
    if (!request.actor) throw new Problem('not_signed_in');
    if (permission) authorise(hasPermission(request.actor, permission));
  });
}
