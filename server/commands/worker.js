import { readConfig } from '../config.js';
import { openContext } from '../context.js';
import { startReadingDocuments } from '../workflows/read-documents.js';

export async function run() {
  const context = await openContext({ ...readConfig(), EXTRACT_TEXT: true });
  const stop = startReadingDocuments(context);
  console.log('EWMS is extracting text.');
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop().then(context.close));
}
