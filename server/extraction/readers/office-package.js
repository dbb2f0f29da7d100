// The zip of parts, tied together by relationships, that a DOCX, XLSX or PPTX is.
import { posix } from 'node:path';
import { unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import { LIMITS } from '../../../domain/limits.js';
import { COMPOUND_SIGNATURE } from '../detection/compound-stream-names.js';
import { Unreadable } from '../unreadable.js';
import { linkOf, parseXml, readXmlText } from './office-xml.js';

/** Parts that add text to the page, slide or sheet that links to them. */
const ANNEXES = new Set(['chart', 'chartEx', 'diagramData', 'drawing', 'chartUserShapes', 'notesSlide']);

export const partKey = (name) => posix.join('/', name.replaceAll('\\', '/')).toLowerCase();

function unzipXml(bytes) {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/i.test(name)) return false;
      if ((unpacked += originalSize) > LIMITS.unpackedBytes) throw new Unreadable('too_large');
      return true;
    },
  });
  return new Map(
    Object.entries(parts).map(([name, data]) => [
      partKey(name),
      Buffer.from(data.buffer, data.byteOffset, data.length),
    ]),
  );
}

export function openPackage(bytes) {
  // A password wraps the whole zip in a container of the older kind.
  if (bytes.toString('latin1', 0, COMPOUND_SIGNATURE.length) === COMPOUND_SIGNATURE) throw new Unreadable('locked');
  const parts = unzipXml(bytes);
  const bytesOf = (part) => parts.get(part) ?? Buffer.alloc(0);
  // The format allows UTF-8 and UTF-16, which begins with a byte order mark.
  const xmlOf = (part) => iconv.decode(bytesOf(part), bytesOf(part)[0] >= 0xfe ? 'utf16' : 'utf8');

  /** `{ id, type, part }` for each relationship of a part. */
  function linksOf(part) {
    const links = [];
    const folder = posix.dirname(part);
    parseXml(xmlOf(posix.join(folder, '_rels', `${posix.basename(part)}.rels`)), {
      open(_, { Id, Type, Target }) {
        if (Type && Target)
          links.push({ id: Id, type: posix.basename(Type), part: partKey(posix.resolve(folder, Target)) });
      },
    });
    return links;
  }

  /** The parts that the elements called `name` in a part point to, in their order. */
  function listedParts(part, name) {
    const targets = new Map(linksOf(part).map((link) => [link.id, link.part]));
    const listed = [];
    parseXml(xmlOf(part), {
      open: (element, attributes) => element === name && listed.push(targets.get(linkOf(attributes))),
    });
    return listed;
  }

  // Each is read once, so links that form a ring, or all lead to one large part, cost no more than the file's size.
  const annexesRead = new Set();
  function annexText({ part }) {
    if (annexesRead.has(part)) return '';
    annexesRead.add(part);
    return [readXmlText(xmlOf(part)), ...annexesOf(part).map(annexText)].join('\n');
  }
  const annexesOf = (part) => linksOf(part).filter((link) => ANNEXES.has(link.type));

  const mainPart = linksOf('/').find((link) => link.type === 'officeDocument')?.part;
  if (!parts.has(mainPart)) throw new Unreadable('damaged');
  return { mainPart, bytesOf, xmlOf, linksOf, listedParts, annexesOf, annexText };
}
