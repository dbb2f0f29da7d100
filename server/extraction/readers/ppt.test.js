import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { seededRuns } from '../../testing/property-runs.js';
import { Unreadable } from '../unreadable.js';
import { readSlides } from './ppt.js';

const numbers = (...values) => Buffer.from(Uint32Array.from(values).buffer);
const record = (type, body, options = 0) => Buffer.concat([numbers((type << 16) | options, body.length), body]);
const container = (type, children, instance = 0) => record(type, Buffer.concat(children), (instance << 4) | 0xf);
const text = (characters) => record(0x0fa0, Buffer.from(characters, 'utf16le'));
const listEntry = (objectId, slideId) => record(0x03f3, numbers(objectId, 0, 0, slideId, 0));

/** A deck of two slides, saved twice: the second save replaces the second slide. Gives the arguments of `readSlides`. */
function deck() {
  let stream = Buffer.alloc(0);
  const append = (bytes) => (stream = Buffer.concat([stream, bytes])).length - bytes.length;
  function save(firstId, objects, previousSave) {
    const directory = append(record(0x1772, numbers((objects.length << 20) | firstId, ...objects.map(append))));
    return append(record(0x0ff5, numbers(0, 0, previousSave, directory, 1)));
  }
  const slide = (characters) => container(0x03ee, [container(0xf00d, [text(characters)])]);
  const document = container(0x03e8, [
    container(0x0ff0, [listEntry(2, 256), text('Заголовок'), listEntry(4, 257)]),
    container(0x0ff0, [listEntry(3, 300)], 2),
  ]);
  const notes = container(0x03f0, [record(0x03f1, numbers(257)), record(0x0fa8, Buffer.from('spoken'))]);
  const newest = save(4, [slide('revised')], save(1, [document, slide('boxed'), notes, slide('draft')], 0));
  return [stream, newest];
}

test('slides come in order, as last saved, with their notes', () => {
  assert.deepEqual(
    readSlides(...deck()).map((page) => page.trim()),
    ['Заголовок\nboxed', 'revised\nspoken'],
  );
});

test('a damaged deck gives its pages or is found to be damaged, and never loops', () => {
  const [intact, newest] = deck();
  const damage = fc.array(fc.tuple(fc.nat(intact.length - 1), fc.nat(255)), { minLength: 1, maxLength: 8 });
  const property = fc.property(damage, (changes) => {
    const stream = Buffer.from(intact);
    for (const [at, byte] of changes) stream[at] = byte;
    try {
      return readSlides(stream, newest).join('').length <= 2 * stream.length;
    } catch (error) {
      return error instanceof Unreadable || /^ERR_(OUT_OF_RANGE|BUFFER_OUT_OF_BOUNDS)$/.test(error.code);
    }
  });
  fc.assert(property, seededRuns(5, 2000));
});
