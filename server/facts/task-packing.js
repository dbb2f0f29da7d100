// The bytes of a task's fact: a fixed head, then its groups' codes, then its flattering edits.
import { PackReader } from './pack-reader.js';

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

export class TaskReader extends PackReader {
  // With every field in place from the start, and the instants as doubles, each reader has one shape for the compiler.
  createdAt = NaN;
  assignedAt = NaN;
  dueAt = NaN;
  completedAt = NaN;
  record = 0;
  project = 0;
  person = 0;
  process = 0;
  step = 0;
  stepDays = 0;
  groupCount = 0;
  editCount = 0;
  status = 0;

  read(bytes, offset) {
    this.createdAt = bytes.getFloat64(offset + AT.createdAt, true);
    this.assignedAt = bytes.getFloat64(offset + AT.assignedAt, true);
    this.dueAt = bytes.getFloat64(offset + AT.dueAt, true);
    this.completedAt = bytes.getFloat64(offset + AT.completedAt, true);
    this.record = bytes.getInt32(offset + AT.record, true);
    this.project = bytes.getInt32(offset + AT.project, true);
    this.person = bytes.getInt32(offset + AT.person, true);
    this.process = bytes.getInt32(offset + AT.process, true);
    this.step = bytes.getInt32(offset + AT.step, true);
    this.stepDays = bytes.getUint16(offset + AT.stepDays, true);
    this.groupCount = bytes.getUint16(offset + AT.groupCount, true);
    this.editCount = bytes.getInt32(offset + AT.editCount, true);
    this.status = bytes.getUint8(offset + AT.status);
    return this.editOffset(this.editCount);
  }

  group(index) {
    return this.bytes.getInt32(this.offset + HEAD_BYTES + index * GROUP_BYTES, true);
  }

  editOffset(index) {
    return this.offset + HEAD_BYTES + this.groupCount * GROUP_BYTES + index * EDIT_BYTES;
  }

  editKind(index) {
    return this.bytes.getUint8(this.editOffset(index));
  }

  editAt(index) {
    return this.bytes.getFloat64(this.editOffset(index) + 1, true);
  }
}
