import { hasPermission } from '../../domain/permissions.js';
import { Problem, authorise } from '../errors.js';
import { limitRate, limitRequestsInFlight } from '../http/request-limits.js';
import { actorOfToken } from './actor.js';
import { allowHeadStarts } from './head-start.js';
import { bearerTokenOf } from './tokens.js';

const userIdOf = ({ actor, lastActor }) => (actor ?? lastActor)?.id;

/** Every route needs a signed-in `request.actor` unless its config says `public`; `permission` narrows it further. */
export function guardRoutes(api, { db }) {
  const countRate = limitRate();
  const countInFlight = limitRequestsInFlight();
  const takeHeadStart = allowHeadStarts(api);
  api.decorateRequest('actor', null);
  api.decorateRequest('arrivedAt', 0);
  api.decorateRequest('wasAdmittedWhole', false);

  // Run again once a body has arrived, or holding one back would keep alive the rights that its sender has lost.
  api.decorateRequest('admit', async function admit() {
    const { public: isPublic, permission } = this.routeOptions.config;
    if (isPublic) return;
    const token = bearerTokenOf(this);
    this.actor = token && (await actorOfToken(db.read, token, this.arrivedAt));
    if (!this.actor) throw new Problem('not_signed_in');
    if (permission) authorise(hasPermission(this.actor, permission));
  });

  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    request.arrivedAt = Date.now();
    const admission = takeHeadStart(request) ? Promise.resolve() : request.admit();
    // A request that is not admitted counts too.
    await admission.finally(() => countRate(userIdOf(request) ?? request.ip));
    if (userIdOf(request)) countInFlight(userIdOf(request), reply.raw);
    request.wasAdmittedWhole = request.raw.complete;
  });

  api.addHook('preValidation', async (request) => {
    if (request.body !== undefined && !request.wasAdmittedWhole) await request.admit();
  });
}
