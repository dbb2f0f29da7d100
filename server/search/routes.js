import { keptSearchRoutes } from './kept-search-routes.js';
import { findingRoutes } from './search-routes.js';
import { synonymRoutes } from './synonym-routes.js';

export const searchRoutes = [findingRoutes, keptSearchRoutes, synonymRoutes];
