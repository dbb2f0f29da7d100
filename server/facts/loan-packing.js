// The bytes of a loan's fact.
import { PackReader } from './pack-reader.js';

const AT = { startAt: 0, dueAt: 8, returnedAt: 16, record: 24, person: 28, document: 32 };
const BYTES = 36;

/** `returnedAt` is Infinity until the loan is returned. */
export function packLoan(loan) {
  const bytes = Buffer.alloc(BYTES);
  for (const field of ['startAt', 'dueAt', 'returnedAt']) bytes.writeDoubleLE(loan[field], AT[field]);
  for (const field of ['record', 'person', 'document']) bytes.writeInt32LE(loan[field], AT[field]);
  return bytes;
}

export class LoanReader extends PackReader {
  startAt = NaN;
  dueAt = NaN;
  returnedAt = NaN;
  record = 0;
  person = 0;
  document = 0;

  read(bytes, offset) {
    this.startAt = bytes.getFloat64(offset + AT.startAt, true);
    this.dueAt = bytes.getFloat64(offset + AT.dueAt, true);
    this.returnedAt = bytes.getFloat64(offset + AT.returnedAt, true);
    this.record = bytes.getInt32(offset + AT.record, true);
    this.person = bytes.getInt32(offset + AT.person, true);
    this.document = bytes.getInt32(offset + AT.document, true);
    return offset + BYTES;
  }
}
