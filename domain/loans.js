export const LOAN_STATUSES = ['requested', 'approved', 'rejected', 'withdrawn', 'active', 'returned', 'overdue'];

/** The borrower has the document. */
export const OUT_STATUSES = ['active', 'overdue'];

/** Nobody else can have the document: it is out, or reserved. */
export const HOLDING_STATUSES = ['approved', ...OUT_STATUSES];

/** The statuses from which each action can be taken. */
export const LOAN_ACTIONS = {
  approve: ['requested'],
  reject: ['requested', 'approved'],
  withdraw: ['requested', 'approved'],
  return: OUT_STATUSES,
};

/** Someone who holds this many overdue loans cannot ask for another. */
export const OVERDUE_LOANS_LIMIT = 3;
