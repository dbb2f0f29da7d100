import { once } from 'node:events';
import { createServer } from 'node:net';
import { CommandError } from './command-error.js';

const LISTEN_FAILURES = {
  EADDRINUSE: 'it is taken. Set PORT to another',
  EACCES: 'this user may not use it. Set PORT to one above 1023',
  EADDRNOTAVAIL: 'this machine has no such address. Check HOST',
  ENOTFOUND: 'there is no such host. Check HOST',
  EAI_AGAIN: 'there is no such host. Check HOST',
};

/** Runs `start({ host, port })`, and explains a failure that the settings have caused. */
export const listen = ({ HOST: host, PORT: port }, start) =>
  start({ host, port }).catch((error) => {
    const reason = LISTEN_FAILURES[error.code];
    throw reason ? new CommandError(`Cannot listen on ${host}:${port}: ${reason}.`) : error;
  });

/** For finding out before slow preparations that they would be in vain. */
export const assertCanListen = (config) =>
  listen(config, async (address) => {
    const probe = createServer((socket) => socket.destroy()).listen(address);
    await once(probe, 'listening');
    await once(probe.close(), 'close');
  });
