import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listRoutes, requestsTo } from '../testing/generated-requests.js';
import { openOffice } from '../testing/office.js';
import { seededRuns } from '../testing/property-runs.js';
import { fillSecretively } from '../testing/secretive-office.js';

// Deletions come last, so that the other routes have records to work on.
const byOrder = (a, b) => Number(a.method === 'DELETE') - Number(b.method === 'DELETE');

test('no request built from a schema, however wrong its values, gets a 5xx or an answer that is not as documented', async (t) => {
  const office = await openOffice(t);
  const { valuesFor } = await fillSecretively(office);
  const { seed, numRuns } = seededRuns(13, 25);
  const failures = [];
  let [sent, accepted] = [0, 0];
  for (const [index, route] of (await listRoutes(office.url)).sort(byOrder).entries()) {
    const caller = route.isPublic ? office.nobody : office.admin;
    // Each of these costs a password hash.
    const count = /signin|password/.test(route.path) ? Math.ceil(numRuns / 5) : numRuns;
    for (const [method, path, body] of requestsTo(route, { count, seed: seed + index, valuesFor, isHostile: true })) {
      const reply = await caller.send(method, path, body);
      sent++;
      if (reply.status < 300) accepted++;
      const isTooLongForHttp = reply.status === 431;
      if (
        reply.status >= 500 ||
        (reply.status >= 400 && !isTooLongForHttp && !(reply.body?.code && reply.body.detail))
      ) {
        failures.push(`${reply.status} ${method} ${path.slice(0, 300)} ${JSON.stringify(body)?.slice(0, 300)}`);
      }
    }
  }
  t.diagnostic(`${sent} requests, ${accepted} accepted`);
  assert.deepEqual(failures, []);
  assert.ok(accepted > sent / 5, 'too few requests got past validation to have tried the routes');
});
