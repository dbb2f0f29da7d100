import { commentRoutes } from './comment-routes.js';
import { processRoutes } from './processes/process-routes.js';
import { delegationRoutes } from './projects/delegation-routes.js';
import { projectRoutes } from './projects/project-routes.js';
import { taskRoutes } from './task-routes.js';

export const workRoutes = [projectRoutes, delegationRoutes, processRoutes, taskRoutes, commentRoutes];
