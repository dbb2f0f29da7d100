import { Tinypool } from 'tinypool';
import { Problem } from '../http/errors.js';
import { openDatabase } from './open.js';
import { isOutage } from './outage.js';

const db = await openDatabase(Tinypool.workerData, { readOnly: true });
const modules = {};

export default async function runRead({ moduleUrl, name, input }) {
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
