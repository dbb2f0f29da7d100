import { listOf } from '../http/paging.js';
import { noContent } from '../http/schemas.js';
import { presentNotifications } from '../workflows/present-notifications.js';
import { registerDevice } from '../accounts/devices.js';
import { countUnread, listDelivered, listPending, markRead } from './inbox.js';
import { changePreferences, preferencesOf } from './preferences.js';
import {
  deviceParams,
  notificationQuery,
  notificationReply,
  preferenceChanges,
  preferences,
  readRequest,
  unreadReply,
} from './schemas.js';

const tags = ['Notifications'];

export async function notificationRoutes(api, { db }) {
  api.get('/notifications', {
    schema: {
      tags,
      summary: "The caller's notifications, newest first",
      querystring: notificationQuery,
      response: { 200: listOf(notificationReply) },
    },
    handler({ actor, query }) {
      const list = query.pending ? listPending : listDelivered;
      return list(db.read, actor, query, (rows) => presentNotifications(db.read, actor, rows));
    },
  });

  api.get('/notifications/unread', {
    schema: { tags, summary: 'How many are unread', response: { 200: unreadReply } },
    handler: async ({ actor }) => ({ count: await countUnread(db.read, actor) }),
  });

  api.post('/notifications/read', {
    schema: { tags, summary: 'Mark notifications as read', body: readRequest, response: { 200: unreadReply } },
    async handler({ actor, body }) {
      await db.write((trx) => markRead(trx, actor, body.ids));
      return { count: await countUnread(db.read, actor) };
    },
  });

  api.get('/notifications/preferences', {
    schema: { tags, summary: 'Which kinds the caller gets', response: { 200: preferences } },
    handler: ({ actor }) => preferencesOf(db.read, actor),
  });

  api.patch('/notifications/preferences', {
    schema: { tags, summary: 'Turn kinds on or off', body: preferenceChanges, response: { 200: preferences } },
    async handler({ actor, body }) {
      await db.write((trx) => changePreferences(trx, actor, body));
      return preferencesOf(db.read, actor);
    },
  });

  api.put('/notifications/devices/:token', {
    schema: { tags, summary: "Add a device to the caller's pushTokens", params: deviceParams, response: noContent },
    async handler({ actor, params }, reply) {
      await db.write((trx) => registerDevice(trx, actor.id, params.token));
      return reply.code(204).send();
    },
  });
}
