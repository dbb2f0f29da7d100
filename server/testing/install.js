import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { serve } from './processes.js';
import { throwawaySettings } from './throwaway-settings.js';

/**
 * An empty install whose servers run as processes of their own, all of which end with the test `t`.
 * `serve(env)` starts one, with any further settings.
 */
export async function openInstall(t, options) {
  const settings = await throwawaySettings(options);
  const servers = [];
  t.after(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await settings.remove();
  });
  return {
    env: settings.env,
    async serve(env) {
      servers.push(await serve({ ...settings.env, ...env }));
      return servers.at(-1);
    },
  };
}

export async function scratchFolder(t) {
  const folder = await mkdtemp(join(tmpdir(), 'ewms-scratch-'));
  t.after(() => rm(folder, { recursive: true, force: true, maxRetries: 5 }));
  return folder;
}

/** The paths of all files below a folder. */
export async function filesBelow(...path) {
  const entries = await readdir(join(...path), { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
}
