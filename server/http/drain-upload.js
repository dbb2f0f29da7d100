import { finished } from 'node:stream';
import { LIMITS } from '../../domain/limits.js';

const MAX_DRAINED_BYTES = 20 * LIMITS.uploadBytes;

/** Whether the stream ended, or broke, within the most that is worth reading. */
const discardRest = (stream) =>
  new Promise((resolve) => {
    let bytes = 0;
    finished(stream, () => resolve(true));
    stream.unpipe().on('data', ({ length }) => (bytes += length) > MAX_DRAINED_BYTES && resolve(false));
    stream.resume();
  });

/**
 * A client that is still sending sees a broken connection rather than the reply, so a refused upload is read out. A
 * huge or endless one is answered at once and cut off.
 */
export async function drainUpload({ raw, headers }, reply) {
  if (raw.complete || !/^multipart\//i.test(headers['content-type'])) return;
  if (headers['content-length'] > MAX_DRAINED_BYTES || !(await discardRest(raw))) reply.header('connection', 'close');
}
