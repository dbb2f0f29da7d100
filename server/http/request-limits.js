// Each server counts for itself, in memory. Both limits lie far above a bulk upload.
import { LIMITS } from '../../domain/limits.js';
import { Problem } from '../errors.js';

/** Gives the function that counts a request from a `caller`, a user or an address, and refuses one too many. */
export function limitRate() {
  const counts = new Map();
  let secondBegan = -Infinity;
  return (caller) => {
    // Not the time of day, which can be set back.
    const now = performance.now();
    if (now - secondBegan >= 1000) {
      secondBegan = now;
      counts.clear();
    }
    const count = counts.get(caller) ?? 0;
    if (count >= LIMITS.requestsPerSecond) throw new Problem('too_fast', { limit: LIMITS.requestsPerSecond });
    counts.set(caller, count + 1);
  };
}

/** Gives the function that counts a user's request until its `response` closes, and refuses one too many. */
export function limitRequestsInFlight() {
  const counts = new Map();
  return (userId, response) => {
    if (response.destroyed) return;
    const count = counts.get(userId) ?? 0;
    if (count >= LIMITS.requestsAtOnce) throw new Problem('too_many_requests', { limit: LIMITS.requestsAtOnce });
    counts.set(userId, count + 1);
    response.once('close', () => counts.set(userId, counts.get(userId) - 1));
  };
}
