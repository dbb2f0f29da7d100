import { documentRoutes } from './document-routes.js';
import { fileRoutes } from './file-routes.js';
import { folderRoutes } from './folder-routes.js';

export const libraryRoutes = [folderRoutes, documentRoutes, fileRoutes];
