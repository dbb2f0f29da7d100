import { constants, getPriority, setPriority } from 'node:os';
import { Piscina } from 'piscina';
import { Problem } from '../errors.js';
import { openDatabase } from './open.js';
import { isOutage } from './outage.js';

// Only on Linux does a priority belong to the thread, and not to the whole server.
if (Piscina.workerData.canWait && process.platform === 'linux') {
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
}

// Opened by the first read: V8 aborts the whole process if a thread is ended as it starts a top-level await.
let db;
const modules = {};

async function runRead({ moduleUrl, name, input }) {
  db ??= await openDatabase(Piscina.workerData, { readOnly: true });
  const read = (modules[moduleUrl] ??= await import(moduleUrl))[name];
  try {
    return { result: await db.snapshot((trx) => read(trx, input, { dialect: db.dialect })) };
  } catch (error) {
    // An error loses its class and fields on its way between threads.
    if (error instanceof Problem) return { problem: { code: error.code, params: error.params, errors: error.errors } };
    if (isOutage(error)) return { problem: { code: 'unavailable' } };
    throw error;
  }
}

// Piscina waits for this promise. Whatever makes a preparation fail is met again, and reported, by the first read.
const { preparation } = Piscina.workerData;
export default Promise.allSettled([preparation && runRead(preparation)]).then(() => runRead);
