import { z } from 'zod';
import { GOAL_SCOPES } from '../../domain/goals.js';
import { INTERVALS } from '../../domain/periods.js';
import {
  EDIT_FIGURES,
  EXPORT_FORMATS,
  LOAN_FIGURES,
  NO_ID,
  OVERDUE_AGES,
  REPORT_SCOPES,
  TASK_FIGURES,
} from '../../domain/reports.js';
import { ASSIGNEE_TYPES, OPEN_STATUSES } from '../../domain/tasks.js';
import { goal } from '../goals/schemas.js';
import { listOf, pageQuery } from '../http/paging.js';
import { count, day, dayOut, flag, id, instantOut, text } from '../http/schemas.js';
import { WORDS } from './exports/words/index.js';

const age = z.enum(OVERDUE_AGES.map((band) => band.age));
const rowId = id.optional().describe(`Narrows the list to a breakdown's row; "${NO_ID}" for the row without an id`);

export const reportQuery = z.object({
  scope: z.enum(REPORT_SCOPES),
  scopeId: id.optional(),
  from: day,
  to: day,
  interval: z.enum(INTERVALS).optional(),
});

export const exportQuery = reportQuery.extend({
  format: z.enum(EXPORT_FORMATS),
  language: z.enum(Object.keys(WORDS)).default('en'),
});

export const taskListQuery = reportQuery.extend({
  ...pageQuery.shape,
  figure: z.enum(TASK_FIGURES),
  personId: rowId,
  projectId: rowId,
  groupId: rowId,
  stepId: rowId,
  status: z.enum(OPEN_STATUSES).optional().describe('With the figure `open`'),
  age: age.optional().describe('With the figure `overdue`'),
});

export const loanListQuery = reportQuery.extend({
  ...pageQuery.shape,
  figure: z.enum(LOAN_FIGURES),
  personId: rowId,
  documentId: rowId,
});

export const scopeParams = z.object({ type: z.enum(GOAL_SCOPES) });
export const scopeListQuery = pageQuery.extend({
  q: text(200).optional(),
  forGoal: flag.optional().describe('Only those whose goals the caller may set'),
});

export const scopeTypes = z.object({
  types: z.array(z.enum(REPORT_SCOPES)).describe('The kinds of scope with something that the caller may see'),
  goalTypes: z.array(z.enum(GOAL_SCOPES)).describe('The kinds of scope on which the caller may set a goal'),
});
export const scopeList = listOf(z.object({ id, name: z.string() }));

const taskFigures = z.object({
  assigned: count,
  completed: count,
  onTime: count,
  onTimeRate: z.number().nullable(),
  overdue: count,
  averageDays: z.number().nullable().describe('From creation to completion, over the completed tasks'),
});
const loanFigures = z.object({ borrowed: count, returned: count, returnedOnTime: count, overdue: count });
const earlier = z.object({ from: z.iso.date(), to: z.iso.date(), tasks: taskFigures, loans: loanFigures });

const taskRow = taskFigures.extend({
  id: id.nullable(),
  name: z.string().nullable(),
  open: count.describe('The workload now'),
  canViewReport: z.boolean(),
});

export const report = z.object({
  scope: z.object({
    type: z.enum(['user', 'group', 'project', 'workspace']),
    id,
    name: z.string(),
    loansGroupName: z.string().nullable().describe('For a project: the group whose loans are shown'),
  }),
  from: dayOut,
  to: dayOut,
  interval: z.enum(INTERVALS),
  timeZone: z.string(),
  cutOff: instantOut,
  running: z.boolean().describe('Today is in the period'),
  tasks: taskFigures,
  loans: loanFigures,
  previous: earlier.describe('The whole previous period'),
  comparison: earlier.describe('What changes are measured from: `previous`, or its same stretch while `running`'),
  series: z.array(
    z.object({
      start: dayOut,
      end: dayOut.describe('The list behind a point is that of the period from `start` to `end`'),
      future: z.boolean(),
      ...taskFigures.pick({ assigned: true, completed: true, onTime: true, onTimeRate: true }).shape,
      ...loanFigures.omit({ overdue: true }).shape,
    }),
  ),
  openByStatus: z.array(z.object({ status: z.enum(OPEN_STATUSES), count })).describe('As it stands now'),
  overdueByAge: z.array(z.object({ age, count })).describe('At the cut-off'),
  edits: z.record(z.enum(EDIT_FIGURES), count).describe('Tasks with such an edit in the period'),
  byPerson: z.array(taskRow).describe('The row without an id holds unclaimed group tasks'),
  byProject: z.array(taskRow),
  byGroup: z.array(taskRow).describe('Groups may overlap. The row without an id holds people in no group'),
  byStep: z
    .array(
      taskRow.omit({ canViewReport: true }).extend({
        processId: id.nullable(),
        processName: z.string().nullable(),
        plannedDays: z.number().nullable(),
        bottleneck: z.boolean().describe('The step of its process that runs furthest over its planned days'),
      }),
    )
    .describe('In the order of each process. The row without an id holds tasks outside any process'),
  loansByPerson: z.array(loanFigures.extend({ id, name: z.string(), canViewReport: z.boolean() })),
  mostBorrowed: z.array(z.object({ id, title: z.string(), borrowed: count })).describe('Readable documents only'),
  goals: z.array(goal),
  can: z.object({ setGoals: z.boolean() }),
});

const recordList = (item) => listOf(item).extend({ total: count });

export const taskList = recordList(
  z.object({
    id,
    canOpen: z.boolean(),
    title: z.string().nullable().describe('Null unless `canOpen`'),
    status: z.string(),
    projectId: id,
    projectName: z.string(),
    assigneeType: z.enum(ASSIGNEE_TYPES),
    assigneeId: id,
    assigneeName: z.string(),
    createdAt: instantOut,
    assignedAt: instantOut,
    dueAt: instantOut,
    completedAt: instantOut.nullable(),
    edits: z
      .array(
        z.object({
          at: instantOut,
          byName: z.string(),
          oldDueAt: instantOut.nullable(),
          newDueAt: instantOut.nullable(),
        }),
      )
      .describe("For an edit's figure, the edits of that kind in the period; otherwise empty"),
  }),
);

export const loanList = recordList(
  z.object({
    id,
    canOpen: z.boolean(),
    title: z.string().nullable().describe('Null unless the caller may open the loan and read its document'),
    status: z.string(),
    borrowerName: z.string(),
    startAt: instantOut,
    dueAt: instantOut,
    returnedAt: instantOut.nullable(),
  }),
);
