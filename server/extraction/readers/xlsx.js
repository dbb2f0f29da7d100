import { openPackage } from './office-package.js';
import { parseXml } from './office-xml.js';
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

function textOutsideCells(bytes) {
  const file = openPackage(bytes);
  return file
    .listedParts(file.mainPart, 'sheet')
    .map((part) => (part ? [...file.annexesOf(part).map(file.annexText), ...printHeaders(file.bytesOf(part))] : []));
}

export function read(bytes) {
  // First, as it also refuses a locked or oversize file.
  const extras = textOutsideCells(bytes);
  return workbookText(readSheets(bytes), extras);
}
