import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat, unlink } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { DAY } from '../../domain/calendar.js';
import { writeBytes, writeStream } from './write-hashed.js';

// Servers can share DATA_DIR, so a scratch file is named for the process that is writing it.
const HOST = createHash('sha256').update(hostname()).digest('hex').slice(0, 8);

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
}

async function isAbandoned(folder, name) {
  const [host, pid] = name.split('-');
  if (host === HOST && !isRunning(Number(pid))) return true;
  const file = await stat(join(folder, name)).catch(() => null);
  return file !== null && file.mtimeMs < performance.timeOrigin + performance.now() - DAY;
}

export async function openStaging(dataDir) {
  const folder = join(dataDir, 'incoming');
  await mkdir(folder, { recursive: true });
  const scratchPath = () => join(folder, `${HOST}-${process.pid}-${randomUUID()}`);

  /** Runs `write(path)` on a new scratch path, and adds `path` and `discard` to its result. */
  async function stageWith(write) {
    const path = scratchPath();
    const discard = () => unlink(path).catch((error) => error.code === 'ENOENT' || Promise.reject(error));
    try {
      return { ...(await write(path)), path, discard };
    } catch (error) {
      await discard();
      throw error;
    }
  }

  async function clearAbandoned() {
    for (const name of await readdir(folder)) {
      if (await isAbandoned(folder, name)) await rm(join(folder, name), { force: true, recursive: true });
    }
  }

  return {
    scratchPath,
    stage: (stream) => stageWith((path) => writeStream(stream, path)),
    stageBytes: (bytes) => stageWith((path) => writeBytes(bytes, path)),
    clearAbandoned,
  };
}
