// A scope is `{ type, id, name, isDeleted, loansScopeId, loansGroupName }`: whose records a report or goal counts.
import { sql } from 'kysely';
import { isAmong } from '../database/rows.js';
import { authorise, found } from '../errors.js';
import { loadKeptPack } from '../facts/kept-packs.js';
import { loadPacks } from '../facts/packs.js';
import { maySeeReport, viewerOf } from './policy.js';

// A project has no loans of its own, and is given those of its group.
const SELECTS = {
  user: sql`select s."id", s."displayName" as "name", s."deletedAt", s."id" as "loansScopeId" from "users" s`,
  group: sql`select s."id", s."name", s."deletedAt", s."id" as "loansScopeId" from "groups" s`,
  project: sql`select s."id", s."name", g."id" as "loansScopeId", g."name" as "loansGroupName"
    from "projects" s left join "groups" g on g."id" = s."groupId"`,
  workspace: sql`select s."id", s."name", s."id" as "loansScopeId" from "workspaces" s`,
};

/** Those of the scopes of one type that exist, in any workspace unless one is named. */
export async function findScopes(db, type, ids, workspaceId) {
  const owner = sql.ref(type === 'workspace' ? 's.id' : 's.workspaceId');
  // As an expression, this keeps SQLite from walking the whole workspace's index in place of looking up the ids.
  const inWorkspace = workspaceId ? sql`and ${owner} || '' = ${workspaceId}` : sql``;
  const { rows } = await sql`${SELECTS[type]} where ${isAmong(db, 's.id', ids)} ${inWorkspace}`.execute(db);
  return rows.map(({ id, name, deletedAt, loansScopeId, loansGroupName = null }) => ({
    type,
    id,
    name,
    loansScopeId,
    loansGroupName,
    isDeleted: Boolean(deletedAt),
  }));
}

/** Gives the `scope` that a report's query names, if the actor may see it, and the actor as a `viewer`. */
export async function openScope(db, actor, { scope, scopeId }) {
  const type = scope === 'me' ? 'user' : scope;
  const id = { me: actor.id, workspace: actor.workspaceId }[scope] ?? scopeId;
  const [viewer, [record]] = await Promise.all([viewerOf(db, actor), findScopes(db, type, [id], actor.workspaceId)]);
  authorise(maySeeReport(viewer, type, id));
  return { viewer, scope: found(record) };
}

const SOURCES = { tasks: ['taskFacts', 'id'], loans: ['loanFacts', 'loansScopeId'] };

/** Loads the scopes' facts about `records` (tasks or loans), and returns the function from a scope to its pack. */
export async function loadScopePacks(db, records, scopes, reach) {
  const [table, field] = SOURCES[records];
  const ids = scopes.map((scope) => scope[field]).filter(Boolean);
  const packOf = await loadPacks(db, table, ids, reach);
  return (scope) => packOf(scope[field]);
}

export async function loadPack(db, records, scope, reach) {
  const [table] = SOURCES[records];
  if (scope.type === 'workspace') return loadKeptPack(db, table, scope.id, reach);
  return (await loadScopePacks(db, records, [scope], reach))(scope);
}
