const NO_BYTES = new DataView(new ArrayBuffer(0));

/**
 * Stands for each fact of a pack in turn, so a pass over a million makes no garbage.
 * A subclass's `read(bytes, offset)` sets its fields from one fact, and returns the offset of the next.
 */
export class PackReader {
  bytes = NO_BYTES;
  byteLength = 0;
  offset = 0;
  nextOffset = 0;
  nextPart = 0;

  constructor(pack) {
    this.pack = pack;
  }

  /** Moves to the next fact; false after the last. */
  next() {
    if (this.nextOffset === this.byteLength) {
      if (this.nextPart === this.pack.length) return false;
      this.bytes = this.pack[this.nextPart++];
      this.byteLength = this.bytes.byteLength;
      this.nextOffset = 0;
    }
    this.offset = this.nextOffset;
    this.nextOffset = this.read(this.bytes, this.offset);
    return true;
  }
}
