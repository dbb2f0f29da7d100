import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSandbox } from './sandbox.js';

const TASKS = new URL('../../testing/runaway-tasks.js', import.meta.url);

test('a reader that exhausts its memory fails alone', async (t) => {
  const sandbox = createSandbox({ megabytes: 300 });
  t.after(sandbox.close);
  await assert.rejects(sandbox.run(TASKS, 'hoard'), { problem: 'too_large' });
  assert.equal(await sandbox.run(TASKS, 'echo', 'next file'), 'next file');
});

test('a reader that hangs fails alone', async (t) => {
  const sandbox = createSandbox({ seconds: 60 });
  t.after(sandbox.close);
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const hanging = sandbox.run(TASKS, 'hang');
  t.mock.timers.tick(60_000);
  t.mock.timers.reset();
  await assert.rejects(hanging, { problem: 'timed_out' });
  assert.equal(await sandbox.run(TASKS, 'echo', 'next file'), 'next file');
});
