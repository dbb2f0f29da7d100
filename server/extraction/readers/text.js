import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

export function decodeText(bytes) {
  const { encoding } = chardet.detect(bytes, { maxBytes: Math.max(1, bytes.length) });
  return iconv.decode(bytes, encoding?.replace(/-SIG$/i, '') ?? 'utf8');
}

export const read = (bytes) => ({ pages: [decodeText(bytes)] });
