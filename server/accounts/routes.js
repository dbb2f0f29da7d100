import cookie from '@fastify/cookie';
import { groupRoutes } from './group-routes.js';
import { inviteRoutes } from './invite-routes.js';
import { passwordRoutes } from './password-routes.js';
import { roleRoutes } from './role-routes.js';
import { sessionRoutes } from './session-routes.js';
import { userRoutes } from './user-routes.js';
import { workspaceRoutes } from './workspace-routes.js';

/** Only these read or set a browser's cookie. */
async function signingInRoutes(api, context) {
  await api.register(cookie);
  for (const plugin of [workspaceRoutes, sessionRoutes, passwordRoutes, inviteRoutes]) api.register(plugin, context);
}

export const accountRoutes = [signingInRoutes, userRoutes, roleRoutes, groupRoutes];
