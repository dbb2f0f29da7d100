import { z } from 'zod';
import { dayOf, endOfDay, startOfDay } from '../../domain/calendar.js';
import { OPEN_STATUSES } from '../../domain/tasks.js';
import { timeZone } from '../accounts/schemas.js';
import { activeLoans } from '../loans/lists.js';
import { loanReply } from '../loans/schemas.js';
import { upcomingMeetings } from '../meetings/lists.js';
import { meetingSummary } from '../meetings/schemas.js';
import { countTasks, listTasks } from '../tasks/list-tasks.js';
import { presentTasks } from '../tasks/presenters.js';
import { taskReply } from '../tasks/schemas.js';
import { taskViewOf } from '../tasks/visibility.js';

const TASKS_SHOWN = 5;
const OTHERS_SHOWN = 3;

const counted = (item) => z.object({ count: z.int(), items: z.array(item) });

const homeReply = z.object({
  tasks: z.object({ today: z.int(), overdue: z.int(), items: z.array(taskReply) }),
  meetings: counted(meetingSummary),
  loans: counted(loanReply),
});

async function nearestTasks(db, actor, zone) {
  const view = await taskViewOf(db.read, actor);
  const day = dayOf(view.now, zone);
  const mine = { mine: true, status: OPEN_STATUSES };
  const [today, overdue, { rows }] = await Promise.all([
    countTasks(db, view, { ...mine, dueFrom: startOfDay(day, zone), dueBefore: endOfDay(day, zone) }),
    countTasks(db, view, { ...mine, overdue: true }),
    listTasks(db, view, mine, { limit: TASKS_SHOWN }),
  ]);
  return { today, overdue, items: await presentTasks(db.read, view, rows) };
}

export async function homeRoutes(api, { db }) {
  api.get('/home', {
    schema: {
      tags: ['Home'],
      summary: "The caller's open tasks, the next 7 days' meetings and their active loans",
      querystring: z.object({ timeZone: timeZone.optional().describe("Where today is; by default the workspace's") }),
      response: { 200: homeReply },
    },
    async handler({ actor, query }) {
      const [tasks, meetings, loans] = await Promise.all([
        nearestTasks(db, actor, query.timeZone ?? actor.timeZone),
        upcomingMeetings(db.read, actor, OTHERS_SHOWN),
        activeLoans(db.read, actor, OTHERS_SHOWN),
      ]);
      return { tasks, meetings, loans };
    },
  });
}
