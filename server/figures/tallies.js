// Running counts of records, by the figures that each counts in.
import { DAY } from '../../domain/calendar.js';
import { LOAN, TASK } from './definitions.js';

const ratio = (part, whole) => (whole ? part / whole : null);

export class TaskTally {
  assigned = 0;
  completed = 0;
  onTime = 0;
  overdue = 0;
  open = 0;
  timeTaken = 0;
  daysPlanned = 0;

  add(task, figures) {
    if (figures & TASK.assigned) this.assigned++;
    if (figures & TASK.onTime) this.onTime++;
    if (figures & TASK.overdue) this.overdue++;
    if (figures & TASK.open) this.open++;
    if (figures & TASK.completed) {
      this.completed++;
      this.timeTaken += task.completedAt - task.createdAt;
      this.daysPlanned += task.stepDays;
    }
  }

  /** The figures as the API gives them. */
  figures() {
    const { assigned, completed, onTime, overdue } = this;
    const averageDays = ratio(this.timeTaken / DAY, completed);
    return { assigned, completed, onTime, onTimeRate: ratio(onTime, completed), overdue, averageDays };
  }

  figuresWithWorkload() {
    const figures = this.figures();
    figures.open = this.open;
    return figures;
  }
}

export class LoanTally {
  borrowed = 0;
  returned = 0;
  returnedOnTime = 0;
  overdue = 0;

  add(figures) {
    if (figures & LOAN.borrowed) this.borrowed++;
    if (figures & LOAN.returned) this.returned++;
    if (figures & LOAN.returnedOnTime) this.returnedOnTime++;
    if (figures & LOAN.overdue) this.overdue++;
  }

  figures() {
    const { borrowed, returned, returnedOnTime, overdue } = this;
    return { borrowed, returned, returnedOnTime, overdue };
  }
}

/** A Map from a code to its tally, which starts one when first asked. */
export class Breakdown extends Map {
  constructor(Tally) {
    super();
    this.Tally = Tally;
  }

  rowOf(code) {
    let tally = this.get(code);
    if (tally === undefined) this.set(code, (tally = new this.Tally()));
    return tally;
  }
}
