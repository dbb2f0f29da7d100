import { openPackage } from './office-package.js';
import { parseXml, readSections } from './office-xml.js';
import { readSheets, withoutHeaderCodes, workbookText } from './workbook.js';

/** They follow the cells, which are not worth parsing a second time. */
function printHeaders(sheetBytes) {
  const afterCells = sheetBytes.toString('utf8', Math.max(0, sheetBytes.lastIndexOf('sheetData')));
  const headers = [];
  let isInHeader = false;
  parseXml(/<(\w+:)?headerFooter[^]*/.exec(afterCells)?.[0] ?? '', {
    open: (name) => (isInHeader = /^(odd|even|first)(Header|Footer)$/.test(name)),
    text: (text) => isInHeader && headers.push(withoutHeaderCodes(text)),
  });
  return headers;
}

// Excel also saves each threaded comment as a plain one under a long notice, with an author of this form.
const STAND_IN_AUTHOR = /^tc=\{/;

function comments(file, sheetPart) {
  const linked = (type) => file.linksOf(sheetPart).filter((link) => link.type === type);
  const plain = linked('comments').flatMap(({ part }) => {
    const [authors, authorIds] = [[], []];
    let element;
    parseXml(file.xmlOf(part), {
      open(name, attributes) {
        if ((element = name) === 'author') authors.push('');
        if (name === 'comment') authorIds.push(attributes.authorId);
      },
      text: (text) => element === 'author' && (authors[authors.length - 1] += text),
    });
    const notes = readSections(file.xmlOf(part)).filter((section) => section.note);
    return notes.filter((_, index) => !STAND_IN_AUTHOR.test(authors[authorIds[index]])).map((note) => note.text);
  });
  return [...plain, ...linked('threadedComment').map(file.annexText)];
}

function textOutsideCells(bytes) {
  const file = openPackage(bytes);
  const textOf = (part) => [
    ...file.annexesOf(part).map(file.annexText),
    ...comments(file, part),
    ...printHeaders(file.bytesOf(part)),
  ];
  return file.listedParts(file.mainPart, 'sheet').map((part) => (part ? textOf(part) : []));
}

export function read(bytes) {
  // First, as it also refuses a locked or oversize file.
  const extras = textOutsideCells(bytes);
  return workbookText(readSheets(bytes).map((sheet, index) => ({ ...sheet, extras: extras[index] ?? [] })));
}
