// The bytes of a task's fact: a fixed head, then its groups' codes, then its flattering edits.

const AT = {
  createdAt: 0,
  assignedAt: 8,
  dueAt: 16,
  completedAt: 24,
  record: 32,
  project: 36,
  person: 40,
  process: 44,
  step: 48,
  stepDays: 52,
  groupCount: 54,
  editCount: 56,
  status: 60,
};
const HEAD_BYTES = 61;
const GROUP_BYTES = 4;
const EDIT_BYTES = 9;

const INSTANTS = ['createdAt', 'assignedAt', 'dueAt', 'completedAt'];
const CODES = ['record', 'project', 'person', 'process', 'step'];

/** `status` and an edit's `kind` are small numbers, and `completedAt` is Infinity unless the task is done. */
export function packTask({ groups, edits, ...task }) {
  const editsAt = HEAD_BYTES + groups.length * GROUP_BYTES;
  const bytes = Buffer.alloc(editsAt + edits.length * EDIT_BYTES);
  for (const field of INSTANTS) bytes.writeDoubleLE(task[field], AT[field]);
  for (const field of CODES) bytes.writeInt32LE(task[field], AT[field]);
  bytes.writeUInt16LE(task.stepDays, AT.stepDays);
  bytes.writeUInt16LE(groups.length, AT.groupCount);
  bytes.writeInt32LE(edits.length, AT.editCount);
  bytes.writeUInt8(task.status, AT.status);
  groups.forEach((group, index) => bytes.writeInt32LE(group, HEAD_BYTES + index * GROUP_BYTES));
  edits.forEach(({ kind, at }, index) => {
    bytes.writeUInt8(kind, editsAt + index * EDIT_BYTES);
    bytes.writeDoubleLE(at, editsAt + index * EDIT_BYTES + 1);
  });
  return bytes;
}

/** Stands on one task of a pack at a time and reads it in place, so a pass over a million makes no garbage. */
export class TaskReader {
  constructor(pack) {
    this.pack = pack;
    this.offset = 0;
    this.nextOffset = 0;
  }

  /** Moves to the next task; false after the last. */
  next() {
    this.offset = this.nextOffset;
    if (this.offset >= this.pack.byteLength) return false;
    this.nextOffset = this.editOffset(this.editCount);
    return true;
  }

  get createdAt() {
    return this.pack.getFloat64(this.offset + AT.createdAt, true);
  }
  get assignedAt() {
    return this.pack.getFloat64(this.offset + AT.assignedAt, true);
  }
  get dueAt() {
    return this.pack.getFloat64(this.offset + AT.dueAt, true);
  }
  get completedAt() {
    return this.pack.getFloat64(this.offset + AT.completedAt, true);
  }
  get record() {
    return this.pack.getInt32(this.offset + AT.record, true);
  }
  get project() {
    return this.pack.getInt32(this.offset + AT.project, true);
  }
  get person() {
    return this.pack.getInt32(this.offset + AT.person, true);
  }
  get process() {
    return this.pack.getInt32(this.offset + AT.process, true);
  }
  get step() {
    return this.pack.getInt32(this.offset + AT.step, true);
  }
  get stepDays() {
    return this.pack.getUint16(this.offset + AT.stepDays, true);
  }
  get groupCount() {
    return this.pack.getUint16(this.offset + AT.groupCount, true);
  }
  get editCount() {
    return this.pack.getInt32(this.offset + AT.editCount, true);
  }
  get status() {
    return this.pack.getUint8(this.offset + AT.status);
  }

  group(index) {
    return this.pack.getInt32(this.offset + HEAD_BYTES + index * GROUP_BYTES, true);
  }

  editOffset(index) {
    return this.offset + HEAD_BYTES + this.groupCount * GROUP_BYTES + index * EDIT_BYTES;
  }

  editKind(index) {
    return this.pack.getUint8(this.editOffset(index));
  }

  editAt(index) {
    return this.pack.getFloat64(this.editOffset(index) + 1, true);
  }
}
