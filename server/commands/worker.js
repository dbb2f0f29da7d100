import { readConfig } from '../config.js';
import { openContext } from '../context.js';
import { startReadingDocuments } from '../workflows/read-documents.js';
import { onStopSignal } from './stop-signals.js';

export async function run() {
  const context = await openContext({ ...readConfig(), EXTRACT_TEXT: true });
  const stop = startReadingDocuments(context);
  onStopSignal(() => stop().then(context.close));
  console.log('EWMS is extracting text.');
}
