// The text of an Office Open XML part. Word, PowerPoint, drawings and charts mark it up alike, so one reader serves.
import { SaxesParser } from 'saxes';

const TEXT = new Set(['t', 'v', 'text']);
const LINES = new Set(['p', 'pt', 'br', 'cr', 'cm', 'comment', 'threadedComment']);
const CHARACTERS = { tab: '\t', ptab: '\t', noBreakHyphen: '-' };
// A second copy for older programs, text that was deleted or moved away, and pronunciation hints.
const HIDDEN = new Set(['Fallback', 'del', 'moveFrom', 'rt', 'rPh', 'tabs']);
const NOTES = new Set(['footnote', 'endnote', 'comment']);
const NOTE_MARKS = { footnoteReference: 'footnote', endnoteReference: 'endnote', commentReference: 'comment' };

const localName = (name) => name.slice(name.indexOf(':') + 1);

/** Calls `open(name, attributes, contentStart)`, `text(string)` and `close(name)`, with names free of their prefixes. */
export function parseXml(xml, { open, text, close }) {
  const parser = new SaxesParser();
  // Office programs forgive small faults in their XML, so the text around one is still read.
  parser.on('error', () => {});
  parser.on('opentag', (tag) => open(localName(tag.name), tag.attributes, !tag.isSelfClosing && parser.position));
  if (close) parser.on('closetag', (tag) => close(localName(tag.name)));
  if (text) for (const event of ['text', 'cdata']) parser.on(event, text);
  parser.write(xml).close();
}

const attribute = (attributes, name) => Object.entries(attributes).find(([key]) => localName(key) === name)?.[1];

/** The id of the relationship that an element points through, which always has a prefix. */
export const linkOf = (attributes) => Object.entries(attributes).find(([key]) => /^(?!w:)\w+:(id|dm)$/.test(key))?.[1];

/**
 * Gives `{ text, links, note, start }` for each page, or for each note in a part of notes. `links` are the relationships and
 * notes (such as "footnote:2") that it points to, and `start` is where its first text stands in the XML.
 */
export function readSections(xml) {
  const sections = [];
  let section;
  let [hiddenDepth, isInText, isInRow, rowHasBroken, endsSection] = [0, false, false, false, false];
  let [isBlank, isAtLineStart] = [true, true];
  // A drop-down field gives the number of its choice, and then lists every entry.
  let entriesBeforeChoice = 0;

  function begin(note) {
    sections.push((section = { text: '', links: [], note }));
    [isBlank, isAtLineStart] = [true, true];
  }
  function write(text) {
    section.text += text;
    isBlank &&= !text.trim();
    isAtLineStart = text === '\n';
  }
  const endLine = () => isAtLineStart || write('\n');

  // Word repeats this mark after an explicit break, and in each cell of a row.
  function pageWasBroken() {
    if (!isBlank && !rowHasBroken) begin();
    rowHasBroken = isInRow;
  }

  function open(name, attributes, contentStart) {
    const isSlideNumber = name === 'fld' && attributes.type === 'slidenum';
    if (hiddenDepth > 0 || HIDDEN.has(name) || isSlideNumber) return void hiddenDepth++;
    isInText = TEXT.has(name);
    if (isInText) return void (section.start ||= contentStart);
    if (name === 'br' && attribute(attributes, 'type') === 'page') begin();
    else if (name === 'lastRenderedPageBreak') pageWasBroken();
    else if (name === 'pageBreakBefore' && !/^(0|false|off)$/.test(attribute(attributes, 'val'))) pageWasBroken();
    else if (name === 'sectPr') endsSection = true;
    else if (name === 'type' && attribute(attributes, 'val') === 'continuous') endsSection = false;
    else if (name === 'tr') [isInRow, rowHasBroken] = [true, false];
    else if (NOTES.has(name)) begin(`${name}:${attribute(attributes, 'id')}`);
    else if (Object.hasOwn(NOTE_MARKS, name)) section.links.push(`${NOTE_MARKS[name]}:${attribute(attributes, 'id')}`);
    else if (Object.hasOwn(CHARACTERS, name)) write(CHARACTERS[name]);
    else if (LINES.has(name)) endLine();
    else if (name === 'textpath' && attributes.string) write(` ${attributes.string} `);
    else if (name === 'ddList') entriesBeforeChoice = 0;
    else if (name === 'result') entriesBeforeChoice = Number(attribute(attributes, 'val'));
    else if (name === 'listEntry' && entriesBeforeChoice-- === 0) write(attribute(attributes, 'val') ?? '');
    else if (name === 'chart' || name === 'relIds') section.links.push(linkOf(attributes));
  }

  function close(name) {
    if (hiddenDepth > 0) return void hiddenDepth--;
    isInText = false;
    if (name === 'tr') [isInRow, rowHasBroken] = [false, false];
    if (name === 'v' || LINES.has(name)) endLine();
    if (name === 'p' && endsSection) {
      endsSection = false;
      pageWasBroken();
    }
  }

  begin();
  parseXml(xml, { open, close, text: (text) => isInText && hiddenDepth === 0 && write(text) });
  return sections;
}

export const readXmlText = (xml) =>
  readSections(xml)
    .map((section) => section.text)
    .join('\n');
