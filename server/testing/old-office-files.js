// Files in the binary formats of Office 95 to 2003, built byte by byte.
import CFB from 'cfb';

const [FORMAT_PAGE, TEXT_START] = [1024, 1536];
const numbers = (...values) => Buffer.from(Uint32Array.from(values).buffer);

export function compound(streams) {
  const file = CFB.utils.cfb_new();
  for (const [name, bytes] of Object.entries(streams)) CFB.utils.cfb_add(file, name, bytes);
  return CFB.write(file, { type: 'buffer' });
}

function header(version, fields) {
  const bytes = Buffer.alloc(TEXT_START);
  bytes.writeUInt16LE(version, 2);
  for (const [offset, values] of fields) numbers(...values).copy(bytes, offset);
  return bytes;
}

/** The streams of a Word 97 file that stores `texts` last first, each in one byte a character if it can, with one of them deleted. */
export function word97(texts, deletedIndex) {
  let stored = Buffer.alloc(0);
  const pieces = texts
    .toReversed()
    .map((text) => {
      const isNarrow = /^[ -ÿ]*$/.test(text);
      const start = TEXT_START + stored.length;
      stored = Buffer.concat([stored, Buffer.from(text, isNarrow ? 'latin1' : 'utf16le')]);
      return { position: isNarrow ? 0x40000000 + 2 * start : start, range: [start, TEXT_START + stored.length] };
    })
    .toReversed();
  const ends = texts.map((_, index) => texts.slice(0, index + 1).join('').length);
  const places = pieces.flatMap(({ position }) => [Buffer.alloc(2), numbers(position), Buffer.alloc(2)]);
  const list = Buffer.concat([numbers(0, ...ends), ...places]);
  const table = Buffer.concat([numbers(0, 0, FORMAT_PAGE / 512), Buffer.of(2), numbers(list.length), list]);

  const main = header(0xc1, [
    [0xfa, [0, 12]],
    [0x1a2, [12, table.length - 12]],
  ]);
  if (deletedIndex !== undefined) {
    const deletion = Buffer.of(5, 0, 3, 0x00, 0x08, 1);
    Buffer.concat([numbers(...pieces[deletedIndex].range), deletion]).copy(main, FORMAT_PAGE);
    main[FORMAT_PAGE + 511] = 1;
  }
  return { WordDocument: Buffer.concat([main, stored]), '0Table': table };
}

/** The streams of a Word 95 file with these bytes as its text. */
export const word95 = (text) => ({
  WordDocument: Buffer.concat([header(104, [[0x18, [TEXT_START, TEXT_START + text.length]]]), text]),
});
