import { moveLoansToTimeZone } from '../loans/time-zone.js';

export async function editWorkspace(trx, workspace, { name = workspace.name, timeZone = workspace.timeZone }) {
  await trx.updateTable('workspaces').set({ name, timeZone }).where('id', '=', workspace.id).execute();
  if (timeZone !== workspace.timeZone) await moveLoansToTimeZone(trx, workspace, timeZone);
}
