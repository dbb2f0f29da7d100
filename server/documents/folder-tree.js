import { sql } from 'kysely';

/** A subquery of the ids of a folder and all below it. */
export const subtreeIds = (folderId) => sql`(with recursive "subtree"("id") as (
  select "id" from "folders" where "id" = ${folderId}
  union all select "child"."id" from "folders" as "child" join "subtree" on "child"."parentId" = "subtree"."id"
) select "id" from "subtree")`;

/** The folders from the root down to this one. */
export async function ancestry(db, folderId) {
  const { rows } = await sql`with recursive "line" as (
    select "id", "parentId", "name", "aclId", 0 as "height" from "folders" where "id" = ${folderId}
    union all select "up"."id", "up"."parentId", "up"."name", "up"."aclId", "height" + 1
    from "folders" as "up" join "line" on "up"."id" = "line"."parentId"
  ) select "id", "parentId", "name", "aclId" from "line" order by "height" desc`.execute(db);
  return rows;
}

/** How many levels a folder and those below it take. */
export async function subtreeHeight(db, folderId) {
  const { rows } = await sql`with recursive "subtree" as (
    select "id", 1 as "depth" from "folders" where "id" = ${folderId}
    union all select "child"."id", "depth" + 1 from "folders" as "child" join "subtree" on "child"."parentId" = "subtree"."id"
  ) select max("depth") as "height" from "subtree"`.execute(db);
  return rows[0].height;
}
