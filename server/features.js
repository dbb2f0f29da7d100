// Where each feature joins the server.
import { accountHousekeeping } from './accounts/housekeeping.js';
import { accountRoutes } from './accounts/routes.js';
import { searchRoutes } from './search/routes.js';
import { workRoutes } from './tasks/routes.js';

/** Fastify plugins, mounted under /api/v1. Each gets the context as its options. */
export const routes = [...accountRoutes, ...workRoutes, ...searchRoutes];

/** `{ name, every, run(context) }`. Every server runs them, so each must be safe to run twice at once. */
export const jobs = [accountHousekeeping];

/** `start(context)` functions for long-running work. Each returns the function that stops it. */
export const services = [];
