import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { existsSync } from 'node:fs';
import { appendFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import Fastify from 'fastify';
import { Problem } from '../errors.js';
import { scratchFolder } from '../testing/install.js';
import { until } from '../testing/until.js';
import { sendDownload } from './download.js';
import { growingFile } from './growing-file.js';
import { replyWithProblem } from './problem-reply.js';

/** A download whose writing the test does: it appends to the file, and ends with `writer.emit('done')` or an error. */
async function startDownload(t, signal) {
  const [path, writer] = [join(await scratchFolder(t), 'export'), new EventEmitter()];
  const app = Fastify({ forceCloseConnections: true }).setErrorHandler(replyWithProblem);
  app.get('/', async (_, reply) => {
    const file = await growingFile(path, reply.raw, () => once(writer, 'done'));
    return sendDownload(reply, file, { fileName: 'a.csv', mimeType: 'text/csv' });
  });
  t.after(() => app.close());
  const replied = fetch(await app.listen({ host: '127.0.0.1', port: 0 }), { signal });
  await until('the writer to start', () => writer.listenerCount('done'));
  const removal = () => until('the file to go', () => !existsSync(path));
  return { writer, replied, removal, append: (text) => appendFile(path, text) };
}

test('bytes arrive while the file is being written, and the reply ends with its last ones', async (t) => {
  const { writer, replied, append, removal } = await startDownload(t);
  await append('first');
  const reader = (await replied).body.pipeThrough(new TextDecoderStream()).getReader();
  assert.equal((await reader.read()).value, 'first');
  await append('last');
  writer.emit('done');
  assert.deepEqual([(await reader.read()).value, (await reader.read()).done], ['last', true]);
  await removal();
});

test('a refusal before the first byte is an ordinary problem', async (t) => {
  const { writer, replied, removal } = await startDownload(t);
  writer.emit('error', new Problem('too_many_rows', { limit: 1 }));
  const reply = await replied;
  assert.deepEqual([(await reply.json()).code, reply.headers.get('content-disposition')], ['too_many_rows', null]);
  await removal();
});

test('a failure midway breaks the download, so that half a file cannot pass for the whole', async (t) => {
  const { writer, replied, append, removal } = await startDownload(t);
  await append('first');
  const reply = await replied;
  writer.emit('error', new Error('The disk is full'));
  await assert.rejects(reply.text());
  await removal();
});

test('the file goes when the client leaves, and a later failure harms nothing', async (t) => {
  const leaving = new AbortController();
  const { writer, replied, removal } = await startDownload(t, leaving.signal);
  leaving.abort();
  await assert.rejects(replied);
  await removal();
  writer.emit('error', new Error('The file has gone'));
});
