/** Every error of the API: `code: [status, detail]`. The app translates the code; `{name}` takes a parameter. */
export const ERRORS = {
  invalid: [400, '{reason}'],
  bad_cursor: [400, 'The cursor does not belong to this list. Start again from the first page.'],
  unknown_reference: [400, 'The field {field} names something that does not exist.'],
  not_signed_in: [401, 'Sign in first.'],
  forbidden: [403, 'You are not allowed to do this.'],
  not_found: [404, 'This does not exist, or you may not see it.'],
  edit_conflict: [409, 'Someone else changed this meanwhile: {fields}.'],
  body_too_large: [413, 'The request is larger than the limit of {megabytes} MB.'],
  unsupported_body: [415, 'This route does not take that content type.'],
  too_fast: [429, 'This caller is past the limit of {limit} requests a second.'],
  too_many_requests: [429, 'More than {limit} such requests are waiting. Try again shortly.'],
  internal: [500, 'The server failed to do this.'],
  unavailable: [503, 'The server cannot reach its database or storage. Try again shortly.'],
  disk_full: [507, "The server's disk is full, so nothing was stored."],

  // Accounts
  common_password: [400, 'This password is among the most common ones. Choose another.'],
  wrong_password: [400, 'The current password is wrong.'],
  link_expired: [400, 'This link has been used or has expired. Ask an Administrator for a new one.'],
  wrong_credentials: [401, 'The email or the password is wrong.'],
  workspaces_closed: [403, 'This server already has its workspace. Ask its Administrator for an invite.'],
  email_taken: [409, 'There is already an account with this email.'],
  name_taken: [409, 'This name is already in use.'],
  last_administrator: [409, 'The workspace needs at least one active Administrator.'],
  built_in_role: [409, 'A built-in role cannot be changed or deleted.'],
  too_many_attempts: [429, 'Too many failed attempts. Try again in {minutes} minutes.'],

  // Tasks
  delegation_to_self: [400, 'You cannot delegate to yourself.'],
  expiry_passed: [400, 'The end of a delegation must be in the future.'],
  not_own_group: [403, 'A project must belong to a group that you are in.'],
  task_closed: [409, 'Reopen the task before reassigning it or changing its due date.'],

  // Documents
  file_missing: [400, 'The request has no file.'],
  upload_broken: [400, 'The upload was cut short or malformed, so nothing was stored.'],
  folder_too_deep: [400, 'Folders nest at most {limit} deep.'],
  folder_not_empty: [409, 'The folder is not empty.'],
  folder_into_itself: [409, 'A folder cannot be moved into itself.'],
  root_folder: [409, 'The root folder cannot be renamed, moved or deleted, and has nothing to inherit from.'],
  text_not_failed: [409, 'The text of this document has been read, or is being read.'],
  preview_locked: [422, 'The file is protected by a password, so it cannot be previewed.'],
  preview_damaged: [422, 'The file is damaged, so it cannot be previewed.'],
  preview_too_large: [
    422,
    'The file is past a limit of {unpackedMegabytes} MB unpacked, {megapixels} megapixels or {memoryMegabytes} MB of memory.',
  ],
  preview_timed_out: [422, 'The file takes more than the limit of {previewSeconds} s to preview.'],
  too_many_previews: [429, 'More than {limit} previews are waiting. Try again shortly.'],
  file_too_large: [413, 'The file is larger than the limit of {megabytes} MB.'],
  unsupported_file: [415, 'This file is not a PDF, Word, Excel, PowerPoint, text, JPG or PNG file.'],

  // Loans
  starts_in_past: [400, "The start date has passed in the workspace's time zone."],
  starts_too_late: [400, 'A loan can start at most {limit} days from now.'],
  not_lendable: [409, 'This document is not lent out.'],
  already_requested: [409, 'You have already asked for this document, or have it.'],
  document_unavailable: [409, 'The document is on loan or reserved.'],
  too_many_overdue: [409, 'Someone who holds {limit} overdue loans cannot ask for another.'],
  loan_moved_on: [409, 'This cannot be done to a loan whose status is {status}.'],
  borrower_lost_access: [409, 'The borrower is deactivated, or can no longer open this document.'],
  document_on_loan: [409, 'A document that is on loan or reserved cannot be deleted.'],

  // Meetings
  ends_before_start: [400, 'A meeting must end after it starts.'],
  meeting_too_long: [400, 'A meeting can last at most {limit} days.'],
  meeting_over: [409, 'The meeting is over.'],

  // Search
  too_many_saved_searches: [409, 'You can keep at most {limit} saved searches. Delete one first.'],
  too_many_synonyms: [409, 'A workspace can have at most {limit} groups of synonyms.'],

  // Reports and goals
  scope_id_missing: [400, 'This scope needs a scopeId.'],
  period_reversed: [400, 'The period ends before it starts.'],
  period_too_long: [400, 'The period is longer than the limit of {limit} days.'],
  too_many_intervals: [400, 'A report has at most {limit} intervals. Choose a shorter period or a longer interval.'],
  too_many_rows: [400, 'A spreadsheet holds at most {limit} tasks. Choose a shorter period, or CSV.'],
  rate_above_one: [400, 'The target of a rate is a fraction up to 1: write 90% as 0.9.'],
  goal_over: [409, 'A goal is fixed once its period is over.'],
};

export class Problem extends Error {
  /** `errors` are `{ field, code, limit? }`, which a form shows beside its fields. */
  constructor(code, params, errors) {
    const [status, detail] = ERRORS[code];
    super(detail.replace(/\{(\w+)\}/g, (_, name) => params[name]));
    Object.assign(this, { status, code, params, errors });
  }
}

/** A problem that one field of the request caused. */
export const fieldProblem = (field, code, params) => new Problem(code, { field, ...params }, [{ field, code }]);

export function found(record) {
  if (!record) throw new Problem('not_found');
  return record;
}

export function authorise(isAllowed) {
  if (!isAllowed) throw new Problem('forbidden');
}
