import { z } from 'zod';
import { exists } from '../database/rows.js';

export async function healthRoutes(api, { db, config }) {
  api.get(
    '/health',
    {
      config: { public: true },
      schema: {
        tags: ['Server'],
        summary: 'Whether the server is ready, and whether a workspace can be created on it',
        response: {
          200: z.object({
            hasWorkspace: z.boolean(),
            acceptsNewWorkspace: z.boolean(),
            sentryDsn: z.string().optional().describe('Where the web app reports its crashes'),
          }),
        },
      },
    },
    async () => {
      const hasWorkspace = await exists(db.read.selectFrom('workspaces'));
      return {
        hasWorkspace,
        acceptsNewWorkspace: !hasWorkspace || config.ALLOW_NEW_WORKSPACES,
        sentryDsn: config.SENTRY_DSN,
      };
    },
  );
}
