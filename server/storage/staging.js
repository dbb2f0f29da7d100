import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { newId } from '../database/ids.js';

export async function openStaging(dataDir) {
  const folder = join(dataDir, 'incoming');
  await mkdir(folder, { recursive: true });

  async function stage(stream) {
    const path = join(folder, newId());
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
    try {
      await pipeline(stream, measure, createWriteStream(path));
    } catch (error) {
      await discard();
      throw error;
    }
    return { key: hash.digest('hex'), path, sizeBytes, discard };
  }

  return { stage };
}
