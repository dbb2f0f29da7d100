// The `ewms` command in a process of its own, as an operator runs it.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { until } from './until.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));
const environment = (env) => ({ ...process.env, NODE_TEST_CONTEXT: undefined, ...env });

/** Gives `{ exitCode, stdout, stderr }`, whether or not the command succeeds. */
export const ewms = (args, env) =>
  new Promise((resolve) => {
    execFile(process.execPath, [CLI, ...args], { env: environment(env) }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });

/** Starts a program whose `output` gathers what it prints. */
export function launch(command, args, options) {
  const child = spawn(command, args, { stdio: ['ignore', 'pipe', 'pipe'], ...options });
  const exited = once(child, 'exit');
  const program = {
    pid: child.pid,
    output: '',
    isRunning: () => child.exitCode === null && child.signalCode === null,
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
    waitFor: (what, probe) =>
      until(what, () => {
        if (!program.isRunning()) throw new Error(`${command} ended early:\n${program.output.slice(-2000)}`);
        return probe();
      }),
  };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (program.output += chunk));
  return program;
}

export const launchEwms = (command, env, { cli = CLI } = {}) =>
  launch(process.execPath, [cli, command], { env: environment(env) });

export async function serve(env, options) {
  const server = launchEwms('serve', env, options);
  server.url = await server.waitFor('the server', () => /running at (\S+)/.exec(server.output)?.[1]);
  return server;
}

export async function freePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}
