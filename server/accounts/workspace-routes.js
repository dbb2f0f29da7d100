import { z } from 'zod';
import { assertUnchanged, changesOf } from '../http/edit-conflicts.js';
import { assertAcceptsWorkspace, createWorkspace } from '../workflows/create-workspace.js';
import { editWorkspace } from '../workflows/edit-workspace.js';
import { hashNewPassword } from './passwords.js';
import { presentWorkspace } from './presenters.js';
import { email, name, newPassword, sessionReply, timeZone, workspaceReply } from './schemas.js';
import { replyWithSession } from './session-reply.js';
import { startSession } from './sessions.js';

const tags = ['Workspace'];

export async function workspaceRoutes(api, { db, config }) {
  api.post('/workspaces', {
    config: { public: true },
    schema: {
      tags,
      summary: 'Create a workspace, and sign in as its Administrator',
      body: z.object({ name, timeZone, displayName: name, email, password: newPassword }),
      response: { 201: sessionReply },
    },
    async handler({ body }, reply) {
      // A stranger's request must not cost a hash.
      await assertAcceptsWorkspace(db.read, config);
      const passwordHash = await hashNewPassword(body.password);
      const session = await db.write(async (trx) => {
        await assertAcceptsWorkspace(trx, config);
        return startSession(trx, await createWorkspace(trx, { ...body, passwordHash }));
      });
      return replyWithSession(db.read, reply.code(201), session);
    },
  });

  api.get('/workspace', {
    schema: { tags, summary: "The caller's workspace", response: { 200: workspaceReply } },
    handler: ({ actor }) => presentWorkspace(db.read, actor),
  });

  api.patch('/workspace', {
    config: { permission: 'admin' },
    schema: {
      tags,
      summary: 'Change its name or time zone',
      body: changesOf({ name, timeZone }),
      response: { 200: workspaceReply },
    },
    handler: ({ actor, body }) =>
      db.write(async (trx) => {
        const workspace = await presentWorkspace(trx, actor);
        assertUnchanged(workspace, body);
        await editWorkspace(trx, workspace, body);
        return presentWorkspace(trx, actor);
      }),
  });
}
