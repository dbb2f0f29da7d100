import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openOffice } from '../testing/office.js';
import { createReadLanes } from './read-lanes.js';

const READS = `data:text/javascript,${encodeURIComponent(`
  import { setTimeout as sleep } from 'node:timers/promises';
  import { threadId } from 'node:worker_threads';
  let isPrepared = false;
  let turn = 0;
  export const prepare = () => sleep(1000).then(() => (isPrepared = true));
  export const fail = () => Promise.reject(new Error('Not now'));
  export const ask = () => sleep(5, { threadId, isPrepared, turn: turn++ });
`)}`;

async function withLanes(t, work) {
  const lanes = createReadLanes((await openOffice(t)).context.config);
  const askAtOnce = (lane, length) => Promise.all(Array.from({ length }, () => lanes.run(lane, READS, 'ask')));
  await work(lanes, askAtOnce).finally(lanes.close);
}

test('reads that wait for a thread are taken in the order in which they came', (t) =>
  withLanes(t, async (_, askAtOnce) => {
    const turns = (await askAtOnce('reports', 6)).map(({ turn }) => turn);
    assert.deepEqual(turns, [0, 1, 2, 3, 4, 5]);
  }));

test('an added thread is given no read until it is prepared', (t) =>
  withLanes(t, async (lanes, askAtOnce) => {
    lanes.prepareWith('search', READS, 'prepare');
    const [{ threadId: first }] = await askAtOnce('search', 1);
    const fromAnother = async () => (await askAtOnce('search', 2)).find(({ threadId }) => threadId !== first);
    assert.equal(await fromAnother(), undefined);

    let answer;
    while (!answer) answer = await fromAnother();
    assert.equal(answer.isPrepared, true);
  }));

test('a thread whose preparation fails still reads', (t) =>
  withLanes(t, async (lanes, askAtOnce) => {
    lanes.prepareWith('search', READS, 'fail');
    assert.equal((await askAtOnce('search', 1))[0].turn, 0);
  }));
