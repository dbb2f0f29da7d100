import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { DAY } from '../../domain/calendar.js';

// Servers can share DATA_DIR, so a scratch file is named for the process that is writing it.
const HOST = createHash('sha256').update(hostname()).digest('hex').slice(0, 8);

// Chunks that arrive during one write then go to the disk together in the next.
const WRITE_BUFFER_BYTES = 2 ** 20;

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

  async function stage(stream) {
    const path = scratchPath();
    const discard = () => rm(path, { force: true });
    const hash = createHash('sha256');
    let sizeBytes = 0;
    async function* measure(chunks) {
      for await (const chunk of chunks) {
        hash.update(chunk);
        sizeBytes += chunk.length;
        yield chunk;
      }
    }
    const output = createWriteStream(path, { highWaterMark: WRITE_BUFFER_BYTES });
    try {
      await pipeline(stream, measure, output);
    } catch (error) {
      // The file may still be opening, and would appear after its removal.
      if (!output.closed) await new Promise((resolve) => output.destroy().once('close', resolve));
      await discard();
      throw error;
    }
    return { key: hash.digest('hex'), path, sizeBytes, discard };
  }

  async function clearAbandoned() {
    for (const name of await readdir(folder)) {
      if (await isAbandoned(folder, name)) await rm(join(folder, name), { force: true, recursive: true });
    }
  }

  return { scratchPath, stage, clearAbandoned };
}
