// The records behind a tile, a bar or a row: those that the report counted there.
import { EDIT_FIGURES, NO_ID, OVERDUE_AGES } from '../../domain/reports.js';
import { TASK_STATUSES } from '../../domain/tasks.js';
import { namesOf } from '../accounts/principals.js';
import { exists } from '../database/rows.js';
import { readableDocuments } from '../documents/access.js';
import { found } from '../errors.js';
import { findCodes } from '../facts/codes.js';
import { loadEdits } from '../facts/edits.js';
import { LoanReader } from '../facts/loan-packing.js';
import { TaskReader } from '../facts/task-packing.js';
import { LOAN, TASK, ageOf, figuresOfLoan, figuresOfTask, givenAt, isWithin } from '../figures/definitions.js';
import { toInstant } from '../http/reply-values.js';
import { taskViewOf } from '../tasks/visibility.js';
import { offerDated } from './dated-lists.js';
import { pagePicker } from './page-picker.js';
import { STANDING_FIGURES, loadLoans, loadTasks, openRecords } from './records.js';

const COMPLETION = TASK.completed | TASK.onTime | TASK.late;

const allOf = (tests) => (tests.length > 0 ? (record) => tests.every((passes) => passes(record)) : null);

function countsForGroup(task, code) {
  for (let index = 0; index < task.groupCount; index++) if (task.group(index) === code) return true;
  return task.groupCount === 0 && code === 0;
}

const IS_IN_ROW = {
  personId: (record, code) => record.person === code,
  projectId: (task, code) => task.project === code,
  stepId: (task, code) => task.step === code,
  groupId: countsForGroup,
  documentId: (loan, code) => loan.document === code,
};

/** A test for each breakdown row that the query names. */
async function rowTestsOf(db, query) {
  const fields = Object.keys(IS_IN_ROW).filter((field) => query[field]);
  const codes = (
    await findCodes(
      db,
      fields.map((field) => query[field]),
    )
  ).set(NO_ID, 0);
  return fields.map((field) => {
    const code = codes.get(query[field]);
    return (record) => IS_IN_ROW[field](record, code);
  });
}

async function openList(db, records, input) {
  const { query } = input;
  const [opened, tests, picker] = await Promise.all([
    openRecords(db, records, input),
    rowTestsOf(db, query),
    pagePicker(db, query),
  ]);
  return { ...opened, tests, picker };
}

/** Offers the whole list to its picker, by `offer(picker, pack, span)`. */
function offerList(list, { figure }, offer) {
  const isDated = ![...STANDING_FIGURES, ...EDIT_FIGURES].includes(figure);
  // Starting from the end at which the page lies, the picker soon turns the rest away.
  if (isDated && list.tests.length === 0) offerDated(list, figure, offer);
  else offer(list.picker, isDated ? list.pack.toReversed() : list.pack, list.span);
}

/** The latest come first, except that work still to do is in order of its due date. */
function orderKeyOf(task, figure, fromCreation) {
  if (figure === TASK.assigned) return -givenAt(task, fromCreation);
  return figure & COMPLETION ? -task.completedAt : task.dueAt;
}

const offeringTasks = (figure, fromCreation, isInRow) => (picker, pack, span) => {
  for (const task = new TaskReader(pack); task.next();) {
    if ((!isInRow || isInRow(task)) && figuresOfTask(task, span, fromCreation) & figure) {
      picker.offer(orderKeyOf(task, figure, fromCreation), task.record);
    }
  }
};

async function editsToShow(db, tasks, figure, span) {
  if (!EDIT_FIGURES.includes(figure)) return () => [];
  const edits = await loadEdits(
    db,
    tasks.map((task) => task.id),
  );
  const names = await namesOf(
    db,
    [...edits.values()].flat().map((edit) => edit.userId),
  );
  return (task) =>
    edits
      .get(task.id)
      .filter((edit) => edit.figure === figure && isWithin(edit.at, span))
      .map(({ at, userId, fromDueAt, toDueAt }) => ({
        at: toInstant(at),
        byName: names.get(userId),
        oldDueAt: toInstant(figure === 'dueMoved' ? fromDueAt : null),
        newDueAt: toInstant(figure === 'dueMoved' ? toDueAt : null),
      }));
}

export async function listTasks(db, input) {
  const { actor, clock, query } = input;
  const list = await openList(db, 'tasks', input);
  const { span, tests, picker } = list;
  if (query.status) tests.push((task) => TASK_STATUSES[task.status] === query.status);
  if (query.age) tests.push((task) => OVERDUE_AGES[ageOf(task, span)].age === query.age);

  offerList(list, query, offeringTasks(TASK[query.figure], list.fromCreation, allOf(tests)));
  return picker.page(async (codes) => {
    const tasks = await loadTasks(db, await taskViewOf(db, actor, clock.now), codes);
    const editsOf = await editsToShow(db, tasks, query.figure, span);
    return tasks.map((task) => ({
      id: task.id,
      canOpen: task.canOpen,
      title: task.title,
      status: task.status,
      projectId: task.projectId,
      projectName: task.projectName,
      assigneeType: task.assigneeType,
      assigneeId: task.assigneeId,
      assigneeName: task.assigneeName,
      createdAt: toInstant(task.createdAt),
      assignedAt: toInstant(task.assignedAt),
      dueAt: toInstant(task.dueAt),
      completedAt: toInstant(task.completedAt),
      edits: editsOf(task),
    }));
  });
}

const presentLoan = ({ id, canOpen, title, status, borrowerName, startAt, dueAt, closedAt }) => ({
  id,
  canOpen,
  title,
  status,
  borrowerName,
  startAt: toInstant(startAt),
  dueAt: toInstant(dueAt),
  returnedAt: toInstant(closedAt),
});

const offeringLoans = (figure, isInRow) => (picker, pack, span) => {
  for (const loan = new LoanReader(pack); loan.next();) {
    if ((!isInRow || isInRow(loan)) && figuresOfLoan(loan, span) & figure) {
      const newest = figure === LOAN.borrowed ? -loan.startAt : -loan.returnedAt;
      picker.offer(figure === LOAN.overdue ? loan.dueAt : newest, loan.record);
    }
  }
};

export async function listLoans(db, input) {
  const { actor, query } = input;
  const list = await openList(db, 'loans', input);
  if (query.documentId) found(await exists(readableDocuments(db, actor).where('documents.id', '=', query.documentId)));

  offerList(list, query, offeringLoans(LOAN[query.figure], allOf(list.tests)));
  return list.picker.page(async (codes) => (await loadLoans(db, actor, codes)).map(presentLoan));
}
