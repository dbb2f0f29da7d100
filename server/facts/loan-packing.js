// The bytes of a loan's fact.

const AT = { startAt: 0, dueAt: 8, returnedAt: 16, record: 24, person: 28, document: 32 };
const BYTES = 36;

/** `returnedAt` is Infinity until the loan is returned. */
export function packLoan(loan) {
  const bytes = Buffer.alloc(BYTES);
  for (const field of ['startAt', 'dueAt', 'returnedAt']) bytes.writeDoubleLE(loan[field], AT[field]);
  for (const field of ['record', 'person', 'document']) bytes.writeInt32LE(loan[field], AT[field]);
  return bytes;
}

/** Stands on one loan of a pack at a time, and reads it in place. */
export class LoanReader {
  constructor(pack) {
    this.pack = pack;
    this.offset = -BYTES;
  }

  /** Moves to the next loan; false after the last. */
  next() {
    this.offset += BYTES;
    return this.offset < this.pack.byteLength;
  }

  get startAt() {
    return this.pack.getFloat64(this.offset + AT.startAt, true);
  }
  get dueAt() {
    return this.pack.getFloat64(this.offset + AT.dueAt, true);
  }
  get returnedAt() {
    return this.pack.getFloat64(this.offset + AT.returnedAt, true);
  }
  get record() {
    return this.pack.getInt32(this.offset + AT.record, true);
  }
  get person() {
    return this.pack.getInt32(this.offset + AT.person, true);
  }
  get document() {
    return this.pack.getInt32(this.offset + AT.document, true);
  }
}
