// `npm test` runs every suite, and `npm test -- server app` only those named.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { hasPostgres, startPostgres } from '../server/testing/postgres-server.js';
import { hasS3 } from '../server/testing/s3-server.js';
import { ensureChromium } from './ensure-chromium.js';
import { ROOT } from './folders.js';

async function succeeds(args, { cwd = ROOT, env } = {}) {
  const [status] = await once(
    spawn(process.execPath, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit' }),
    'exit',
  );
  return status === 0;
}

const tool = (path) => join(ROOT, 'node_modules', path);

function serverTests(env) {
  const files = ['domain', 'server'].flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true })
      .filter((name) => name.endsWith('.test.js'))
      .map((name) => join(folder, name)),
  );
  return succeeds(['--disable-warning=ExperimentalWarning', '--test', '--test-reporter=spec', ...files.sort()], {
    env,
  });
}

const skipped = [];

const SUITES = {
  lint: () => succeeds([tool('eslint/bin/eslint.js'), '--max-warnings=0', '.']),
  format: () => succeeds([tool('prettier/bin/prettier.cjs'), '--check', '.']),
  server() {
    if (!hasS3) skipped.push('the tests of S3 storage, as SeaweedFS (`weed`) is not installed');
    return serverTests({ TEST_DATABASE_URL: '' });
  },
  async postgres() {
    if (!hasPostgres) {
      skipped.push('every test on PostgreSQL, as its server is not installed');
      return true;
    }
    const postgres = await startPostgres({ fsync: 'off' });
    return serverTests({ TEST_DATABASE_URL: postgres.url }).finally(postgres.close);
  },
  app: () => succeeds([tool('jest/bin/jest.js')], { cwd: join(ROOT, 'mobile') }),
  browser() {
    ensureChromium();
    return succeeds([tool('@playwright/test/cli.js'), 'test']);
  },
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
const failed = [];
for (const name of names) {
  if (!SUITES[name]) throw new Error(`There is no suite "${name}". Choose from ${Object.keys(SUITES).join(', ')}.`);
  console.log(`\n=== ${name}`);
  if (!(await SUITES[name]())) failed.push(name);
}
for (const what of skipped) console.log(`Skipped ${what}.`);
console.log(failed.length ? `\nFailed: ${failed.join(', ')}` : `\nPassed: ${names.join(', ')}`);
process.exitCode = failed.length ? 1 : 0;
