// Where each feature joins the server.
import { accountHousekeeping } from './accounts/housekeeping.js';
import { accountRoutes } from './accounts/routes.js';
import { looseFileSweep } from './documents/loose-files.js';
import { libraryRoutes } from './documents/routes.js';
import { extractionRoutes } from './extraction/routes.js';
import { goalRoutes } from './goals/routes.js';
import { goalWatch } from './goals/watch.js';
import { homeRoutes } from './home/routes.js';
import { nightlyLoanJob } from './loans/nightly.js';
import { loanRoutes } from './loans/routes.js';
import { meetingRoutes } from './meetings/routes.js';
import { reminderJob } from './notifications/delivery.js';
import { notificationRoutes } from './notifications/routes.js';
import { previewRoutes } from './previews/routes.js';
import { reportRoutes } from './reports/routes.js';
import { indexCompaction } from './search/compaction.js';
import { searchRoutes } from './search/routes.js';
import { warmUpSearch } from './search/warm-up.js';
import { workRoutes } from './tasks/routes.js';
import { binPurge } from './workflows/delete-document.js';
import { startReadingDocuments } from './workflows/read-documents.js';

/** Fastify plugins, mounted under /api/v1. Each gets the context as its options. */
export const routes = [
  ...accountRoutes,
  ...libraryRoutes,
  extractionRoutes,
  previewRoutes,
  ...workRoutes,
  homeRoutes,
  ...searchRoutes,
  reportRoutes,
  goalRoutes,
  loanRoutes,
  meetingRoutes,
  notificationRoutes,
];

/** `{ name, every, run(context) }`. Every server runs them, so each must be safe to run twice at once. */
export const jobs = [
  accountHousekeeping,
  binPurge,
  looseFileSweep,
  indexCompaction,
  goalWatch,
  reminderJob,
  nightlyLoanJob,
];

/** `start(context)` functions for long-running work. Each returns the function that stops it. */
export const services = [startReadingDocuments, warmUpSearch];
