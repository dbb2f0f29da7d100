// PowerPoint 97 to 2003, after [MS-PPT]. The stream keeps earlier saves too, so only what its directory names is read.
import { Unreadable } from '../unreadable.js';
import { openCompound } from './compound-file.js';

const HEADER_BYTES = 8;
const MAX_DEPTH = 64;
const ENCRYPTED_TOKEN = 0xf3d1c4df;
const TYPE = {
  notes: 0x03f1,
  slidePersist: 0x03f3,
  wideText: 0x0fa0,
  narrowText: 0x0fa8,
  string: 0x0fba,
  headersAndFooters: 0x0fd9,
  slideList: 0x0ff0,
  tagData: 0x138b,
  comment: 0x2ee0,
};
const LIST = { slides: 0, notes: 2 };

function recordAt(bytes, offset) {
  const options = bytes.readUInt16LE(offset);
  const start = offset + HEADER_BYTES;
  const body = bytes.subarray(start, start + bytes.readUInt32LE(offset + 4));
  return { type: bytes.readUInt16LE(offset + 2), instance: options >> 4, isContainer: (options & 0xf) === 0xf, body };
}

function childrenOf({ body }) {
  const children = [];
  for (let offset = 0; offset + HEADER_BYTES <= body.length; offset += HEADER_BYTES + children.at(-1).body.length) {
    children.push(recordAt(body, offset));
  }
  return children;
}

function textsOf(record, parentType, depth = 0) {
  const { type, body } = record;
  if (type === TYPE.narrowText) return [body.toString('latin1')];
  const isShownString = type === TYPE.string && [TYPE.comment, TYPE.headersAndFooters].includes(parentType);
  if (type === TYPE.wideText || isShownString) return [body.toString('utf16le')];
  if (depth === MAX_DEPTH || !(record.isContainer || type === TYPE.tagData)) return [];
  return childrenOf(record).flatMap((child) => textsOf(child, type, depth + 1));
}

/** Follows the saves from the newest back. Gives the offset of each live object by id, and the document's id. */
function readDirectory(stream, newestSave) {
  const offsets = new Map();
  for (let save = newestSave; save > 0;) {
    const { body } = recordAt(stream, save);
    const entries = recordAt(stream, body.readUInt32LE(12)).body;
    for (let at = 0; at + 4 <= entries.length;) {
      const run = entries.readUInt32LE(at);
      at += 4;
      for (let id = run & 0xfffff, left = run >>> 20; left > 0; id++, left--, at += 4) {
        if (!offsets.has(id)) offsets.set(id, entries.readUInt32LE(at));
      }
    }
    // Earlier saves lie earlier in the stream; any other link would loop.
    save = body.readUInt32LE(8) < save ? body.readUInt32LE(8) : 0;
  }
  return { offsets, documentId: recordAt(stream, newestSave).body.readUInt32LE(16) };
}

/** Each entry of a slide list: its id, its own record, and its text, some of which the list holds for it. */
function readList(document, instance, takeObject) {
  const list = childrenOf(document).find((child) => child.type === TYPE.slideList && child.instance === instance);
  const entries = [];
  for (const child of list ? childrenOf(list) : []) {
    if (child.type !== TYPE.slidePersist) entries.at(-1)?.texts.push(...textsOf(child));
    else entries.push({ id: child.body.readUInt32LE(12), record: takeObject(child.body.readUInt32LE(0)), texts: [] });
  }
  return entries
    .filter(({ record }) => record)
    .map(({ id, record, texts }) => ({ id, record, text: [...texts, ...textsOf(record)].join('\n') }));
}

export function readSlides(stream, newestSave) {
  const { offsets, documentId } = readDirectory(stream, newestSave);
  const unread = new Set(offsets.values());
  const takeObject = (id) => unread.delete(offsets.get(id)) && recordAt(stream, offsets.get(id));
  const document = takeObject(documentId);
  if (!document) throw new Unreadable('damaged');

  const slideOf = ({ record }) =>
    childrenOf(record)
      .find((child) => child.type === TYPE.notes)
      ?.body.readUInt32LE(0);
  const notes = new Map(readList(document, LIST.notes, takeObject).map((entry) => [slideOf(entry), entry.text]));
  const margins = childrenOf(document)
    .filter((child) => child.type === TYPE.headersAndFooters)
    .flatMap((child) => textsOf(child));
  return readList(document, LIST.slides, takeObject).map(({ id, text }, index) =>
    // A lone asterisk stands for a field, such as the slide's number.
    [text, notes.get(id) ?? '', ...(index === 0 ? margins : [])].join('\n').replace(/^\*$/gm, ''),
  );
}

export function read(bytes) {
  const streamNamed = openCompound(bytes);
  const find = (name) => streamNamed(`PP97_DUALSTORAGE/${name}`) ?? streamNamed(name);
  const user = find('Current User');
  if (user.readUInt32LE(12) === ENCRYPTED_TOKEN) throw new Unreadable('locked');
  return { pages: readSlides(find('PowerPoint Document'), user.readUInt32LE(16)) };
}
