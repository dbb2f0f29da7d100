import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { MOBILE } from './folders.js';

/** Runs Expo's command line with no account, network or telemetry, showing its progress. */
export function runExpo(args, { cwd = MOBILE, env } = {}) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const { status } = spawnSync(process.execPath, [cli, ...args], {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  if (status !== 0) throw new Error(`"expo ${args[0]}" failed; its output is above.`);
}
