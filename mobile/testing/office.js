import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const PERSON_METHODS = [
  'get',
  'post',
  'put',
  'patch',
  'delete',
  'all',
  'status',
  'folder',
  'document',
  'submit',
  'upload',
];
const offices = new Set();

/** The server tests' `openOffice`, in a child process. It closes after the file's last test, if not before. */
export async function openOffice(options = {}) {
  const child = fork(path.join(__dirname, 'officeProcess.mjs'), [JSON.stringify(options)], { execArgv: [] });
  const exited = once(child, 'exit');
  const [started] = await Promise.race([once(child, 'message'), exited]);
  if (!started?.url) throw new Error('The test server did not start.');

  const waiting = [];
  child.on('message', ({ id, result, error }) =>
    error ? waiting[id].reject(new Error(error)) : waiting[id].resolve(result),
  );
  const ask = (call, ...args) =>
    new Promise((resolve, reject) => child.send({ id: waiting.push({ resolve, reject }) - 1, call, args }));

  function toPerson(details) {
    const methods = PERSON_METHODS.map((method) => [method, (...args) => ask('asPerson', details.id, method, ...args)]);
    return { ...details, ...Object.fromEntries(methods) };
  }

  const office = {
    url: started.url,
    admin: started.admin && toPerson(started.admin),
    addPerson: async (...details) => toPerson(await ask('addPerson', ...details)),
    runJobs: () => ask('runJobs'),
    async close() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
  offices.add(office);
  return office;
}

export const closeOffices = () => Promise.all([...offices].map((office) => office.close()));
