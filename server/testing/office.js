import { readConfig } from '../config.js';
import { jobs } from '../features.js';
import { startServer } from '../start-server.js';
import { addPerson, addWorkspace } from './people.js';
import { Person } from './person.js';
import { throwawaySettings } from './throwaway-settings.js';

/**
 * The real server on a throwaway database and a free loopback port, with a workspace unless `empty` is set.
 * Given a test's context `t`, it closes with the test, and `at` freezes the clock there until `setTime` moves it.
 */
export async function openOffice(t, { timeZone, at, env, empty = false, postgresUrl } = {}) {
  if (at) t.mock.timers.enable({ apis: ['Date'], now: new Date(at) });
  const settings = await throwawaySettings({ postgresUrl });
  const server = await startServer(readConfig({ ...settings.env, ...env }), { checkReplies: true });
  const admin = empty ? undefined : await addWorkspace(server, 'Admin', timeZone);

  const office = {
    url: server.url,
    app: server.app,
    context: server.context,
    env: { ...settings.env, ...env },
    admin,
    nobody: new Person(server.url),
    addPerson: (displayName, ...roles) => addPerson(server, admin.workspaceId, displayName, roles),
    /** Gives the Administrator of another workspace. */
    addWorkspace: (administratorName) => addWorkspace(server, administratorName),
    setTime: (instant) => t.mock.timers.setTime(new Date(instant).getTime()),
    /** Runs every scheduled job now, in place of waiting for the scheduler. */
    async runJobs() {
      for (const job of jobs) await job.run(server.context);
    },
    async close() {
      server.app.server.closeAllConnections();
      await server.close();
      await settings.remove();
    },
  };
  t?.after(office.close);
  return office;
}
