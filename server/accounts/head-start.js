// Checking a session takes a tenth of a search's time. So a read in a lane may start under the rights that its token
// had a moment ago, while they are checked. Its result is used only if they are still the same.
import { isDeepStrictEqual } from 'node:util';
import { LRUCache } from 'lru-cache';
import { bearerTokenOf, hashToken } from './tokens.js';

const TOKENS_REMEMBERED = 1000;

const keyOf = (request) => hashToken(bearerTokenOf(request) ?? '');

/**
 * Adds `request.readAsActor(read)`, which gives `read(actor)`. A route whose config says `headStart` must use it, as it
 * has no `request.actor` before. Gives the function that says whether a request's admission may wait until then.
 */
export function allowHeadStarts(api) {
  const lastActors = new LRUCache({ max: TOKENS_REMEMBERED });
  api.decorateRequest('lastActor', null);

  api.decorateRequest('readAsActor', async function readAsActor(read) {
    const early = this.lastActor && read(this.lastActor);
    if (early) {
      // Unless it is used, its failure is nobody's.
      early.catch(() => {});
      await this.admit();
    }
    lastActors.set(keyOf(this), this.actor);
    return isDeepStrictEqual(this.lastActor, this.actor) ? early : read(this.actor);
  });

  return function takeHeadStart(request) {
    if (!request.routeOptions.config.headStart) return false;
    const key = keyOf(request);
    request.lastActor = lastActors.get(key) ?? null;
    // Each admission earns one, so an ended session cannot keep the lanes busy.
    return lastActors.delete(key);
  };
}
