// Installs the package outside the checkout, from its tarball or (with --git) from a git URL, and does its main job.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { docx } from '../server/samples/files.js';
import { signUp } from '../server/testing/people.js';
import { serve } from '../server/testing/processes.js';
import { ROOT } from './folders.js';

const folder = mkdtempSync(join(tmpdir(), 'ewms-package-'));
// npm hands a script its own settings, which belong to the checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_(config_(local_)?prefix|package|lifecycle)/i.test(name)),
);
const npm = (cwd, ...args) =>
  execFileSync(process.execPath, [process.env.npm_execpath, ...args], {
    cwd,
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

function tarball() {
  npm(ROOT, 'pack', '--loglevel=warn', '--pack-destination', folder);
  return join(folder, readdirSync(folder)[0]);
}

let server;
try {
  const source = process.argv.includes('--git') ? `git+${pathToFileURL(ROOT)}` : tarball();
  npm(folder, 'install', '--global', '--install-links', '--loglevel=error', '--prefix', folder, source);
  const installed = join(folder, 'lib/node_modules/ewms');
  for (const toolchain of ['mobile', 'node_modules/expo', 'node_modules/react-native', 'server/testing']) {
    assert.ok(!existsSync(join(installed, toolchain)), `${toolchain} should not be installed`);
  }

  server = await serve({ HOME: folder, DATA_DIR: '', DATABASE_URL: '', PORT: '0' }, { cli: join(folder, 'bin/ewms') });
  const page = await (await fetch(server.url)).text();
  const script = await fetch(server.url + /<script src="([^"]+)"/.exec(page)[1]);
  assert.ok(script.ok && (await script.text()).length > 0);

  const admin = await signUp(server.url);
  const { id } = await admin.upload('Policy.docx', docx('Rules for procurement'));
  assert.equal((await admin.get('/search', { q: 'procurement' })).items[0].id, id);
  assert.ok(existsSync(join(folder, '.ewms/ewms.sqlite')));
  console.log('The installed package serves the web app and finds an uploaded file by its text.');
} finally {
  await server?.stop();
  rmSync(folder, { recursive: true, force: true });
}
