// People with fixed tokens that never expire, so that a test can move the clock and need not pay for sign-ins.
import { actorOfUser } from '../accounts/actor.js';
import { hashNewPassword } from '../accounts/passwords.js';
import { builtInRoleId } from '../accounts/roles.js';
import { hashToken } from '../accounts/tokens.js';
import { createUser } from '../accounts/users.js';
import { newId } from '../database/ids.js';
import { createWorkspace } from '../workflows/create-workspace.js';
import { Person } from './person.js';

export const PASSWORD = 'ledger under the green lamp';
const FOREVER = Number.MAX_SAFE_INTEGER;

let passwordHash;

async function enrol({ url, context: { db } }, displayName, create) {
  const handle = displayName.toLowerCase().replaceAll(' ', '.');
  const [email, token] = [`${handle}@example.com`, `token-${encodeURIComponent(handle)}`];
  passwordHash ??= await hashNewPassword(PASSWORD);
  const { id, workspaceId, rootFolderId } = await db.write(async (trx) => {
    const [userId, sessionId] = [await create(trx, { displayName, email, passwordHash }), newId()];
    await trx.insertInto('sessions').values({ id: sessionId, userId, createdAt: Date.now() }).execute();
    await trx
      .insertInto('sessionTokens')
      .values({
        sessionId,
        accessHash: hashToken(token),
        refreshHash: newId(),
        accessExpiresAt: FOREVER,
        refreshExpiresAt: FOREVER,
      })
      .execute();
    return actorOfUser(trx, userId);
  });
  return new Person(url, { id, workspaceId, rootFolderId, displayName, email, password: PASSWORD, token });
}

export const addWorkspace = (server, administratorName, timeZone = 'UTC') =>
  enrol(server, administratorName, (trx, account) =>
    createWorkspace(trx, { name: 'Test office', timeZone, ...account }),
  );

/** `roles` are keys of BUILT_IN_ROLES, such as 'manager'. */
export const addPerson = (server, workspaceId, displayName, roles) =>
  enrol(server, displayName, async (trx, account) => {
    const roleIds = [];
    for (const role of roles) roleIds.push(await builtInRoleId(trx, workspaceId, role));
    return createUser(trx, { workspaceId, roleIds, ...account });
  });

/** The Administrator of a new workspace, made through the API: for a server in another process. */
export async function signUp(url) {
  const account = { displayName: 'Admin', email: 'admin@example.com', password: PASSWORD };
  const { accessToken, user, workspace } = await new Person(url).post('/workspaces', {
    name: 'Test office',
    timeZone: 'UTC',
    ...account,
  });
  return new Person(url, {
    ...account,
    id: user.id,
    workspaceId: workspace.id,
    rootFolderId: workspace.rootFolderId,
    token: accessToken,
  });
}
