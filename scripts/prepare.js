// Makes a checkout ready to run: installs what is missing, and builds the web app if its sources have changed.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildWeb, webIsStale } from './build-web.js';
import { ROOT } from './folders.js';

function npm(...args) {
  // During a global install from git, npm's own settings would otherwise aim this at the global folder.
  const { status } = spawnSync(
    process.execPath,
    [process.env.npm_execpath, ...args, '--global=false', '--prefix', '.'],
    {
      cwd: ROOT,
      stdio: 'inherit',
    },
  );
  if (status !== 0) process.exit(status ?? 1);
}

const packagesIn = (lockFile) =>
  existsSync(join(ROOT, lockFile)) ? JSON.parse(readFileSync(join(ROOT, lockFile))).packages : {};

function isInstalled() {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional, devOptional }]) =>
      !path || optional || devOptional || installed[path]?.version === version,
  );
}

if (!isInstalled()) {
  console.log('Installing dependencies. This takes a minute or two.');
  npm('ci', '--include=dev', '--ignore-scripts');
}

// Only SQLite needs its install script, and packing the package does not need SQLite.
const isPacking = process.env.npm_lifecycle_event === 'prepare';
if (!isPacking && !existsSync(join(ROOT, 'node_modules/better-sqlite3/build/Release/better_sqlite3.node'))) {
  console.log('Setting up SQLite.');
  npm('rebuild', 'better-sqlite3');
}

if (webIsStale()) await buildWeb();
