import { openCompound } from './compound-file.js';
import { readSheets, withoutHeaderCodes, workbookText } from './workbook.js';

// Record types of [MS-XLS] that hold the text outside cells. A comment is a text box too.
const TYPE = { header: 0x14, footer: 0x15, continuation: 0x3c, sheet: 0x85, textBox: 0x1b6, chartText: 0x100d };

/** Characters that follow a byte which says whether they take one byte each or two. */
const characters = (body, flagAt) => body.toString(body[flagAt] & 1 ? 'utf16le' : 'latin1', flagAt + 1);

export function textOutsideCells(stream) {
  const sheetAt = new Map();
  const extras = [];
  let texts = [];
  let textBoxLeft = 0;
  for (let offset = 0; offset + 4 <= stream.length; offset += 4 + stream.readUInt16LE(offset + 2)) {
    const type = stream.readUInt16LE(offset);
    const body = stream.subarray(offset + 4, offset + 4 + stream.readUInt16LE(offset + 2));
    texts = sheetAt.get(offset) ?? texts;
    if (type === TYPE.sheet && body.length >= 4) sheetAt.set(body.readUInt32LE(0), (extras[extras.length] = []));
    else if (type === TYPE.header || type === TYPE.footer) texts.push(withoutHeaderCodes(characters(body, 2)));
    else if (type === TYPE.chartText) texts.push(characters(body, 3));
    else if (type === TYPE.textBox && body.length >= 12) {
      textBoxLeft = body.readUInt16LE(10);
      texts.push('');
    } else if (type === TYPE.continuation && textBoxLeft > 0) {
      const piece = characters(body, 0).slice(0, textBoxLeft);
      texts[texts.length - 1] += piece;
      textBoxLeft -= piece.length;
    } else textBoxLeft = 0;
  }
  return extras;
}

export function read(bytes) {
  const sheets = readSheets(bytes);
  // Excel 95 and earlier call the stream "Book", and lay these records out differently.
  const stream = openCompound(bytes)('Workbook');
  const extras = stream ? textOutsideCells(stream) : [];
  return workbookText(sheets.map((sheet, index) => ({ ...sheet, extras: extras[index] ?? [] })));
}
