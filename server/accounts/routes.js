import { groupRoutes } from './group-routes.js';
import { inviteRoutes } from './invite-routes.js';
import { passwordRoutes } from './password-routes.js';
import { roleRoutes } from './role-routes.js';
import { sessionRoutes } from './session-routes.js';
import { userRoutes } from './user-routes.js';
import { workspaceRoutes } from './workspace-routes.js';

export const accountRoutes = [
  workspaceRoutes,
  sessionRoutes,
  passwordRoutes,
  inviteRoutes,
  userRoutes,
  roleRoutes,
  groupRoutes,
];
