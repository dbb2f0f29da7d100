// Control characters that no editor writes, and halves of characters.
const NOT_TEXT = /(?![\t-\r])\p{Cc}(?<![\x1a\x1b\x7f-\x9f])|\p{Cs}/gu; // eslint-disable-line no-control-regex
const UTF32_MARKS = ['fffe0000', '0000feff'];

const isText = (sample) => (sample.match(NOT_TEXT)?.length ?? 0) <= sample.length / 100;
// Nearly any pair of bytes is a character, so UTF-16 also needs its byte order mark or some ASCII.
const isWideText = (sample) => isText(sample) && /^\ufeff|[ \n]|\w{3}/.test(sample);

/** The start of a file as characters, good for recognising ASCII in it, or null if the file is not text. */
export function textSample(head) {
  if (UTF32_MARKS.includes(head.toString('hex', 0, 4))) return head.toString('latin1', 4).replaceAll('\0', '');
  const narrow = head.toString('latin1').replace(/^\xef\xbb\xbf/, '\ufeff');
  if (isText(narrow)) return narrow;
  const pairs = Buffer.from(head.subarray(0, head.length - (head.length % 2)));
  return [pairs.toString('utf16le'), pairs.swap16().toString('utf16le')].find(isWideText) ?? null;
}
