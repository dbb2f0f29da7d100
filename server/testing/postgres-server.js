import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { chown, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findProgram } from './find-program.js';
import { freePort, launch } from './processes.js';

export const hasPostgres = Boolean(findProgram('initdb'));

// PostgreSQL refuses to run as root.
function account() {
  if (process.getuid?.() !== 0) return {};
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'nobody'])));
  return { uid, gid };
}

/** A PostgreSQL on loopback, thrown away unless it is given a folder to keep. `settings` are its own, such as `fsync`. */
export async function startPostgres({ keptFolder, ...settings } = {}) {
  const folder = keptFolder ?? (await mkdtemp(join(tmpdir(), 'ewms-postgres-')));
  await mkdir(folder, { recursive: true });
  const options = { ...account(), cwd: folder };
  if (options.uid) await chown(folder, options.uid, options.gid);
  const initdb = ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync'];
  if (!existsSync(join(folder, 'PG_VERSION'))) execFileSync(findProgram('initdb'), initdb, options);

  const port = settings.port ?? (await freePort());
  const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '', max_connections: 200, ...settings };
  const args = ['-D', folder, ...Object.entries(all).flatMap(([name, value]) => ['-c', `${name}=${value}`])];
  let program;
  const postgres = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async start() {
      program = launch(findProgram('postgres'), args, options);
      await program.waitFor('PostgreSQL', () => program.output.includes('ready to accept connections'));
    },
    /** At once, with no farewell to its clients. */
    crash: () => program.stop('SIGQUIT'),
    async close() {
      if (keptFolder) return program.stop('SIGINT');
      await postgres.crash();
      await rm(folder, { recursive: true, force: true });
    },
  };
  await postgres.start();
  return postgres;
}
