import { buildApp } from './app.js';
import { openContext } from './context.js';
import { jobs, services } from './features.js';
import { listen } from './listen.js';
import { startScheduler } from './scheduler.js';

const SHUTDOWN_PATIENCE = 60_000;

/** A connection that is kept alive after its last reply, or a stalled one, would hold the shutdown up. */
async function finishRequests(app) {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_PATIENCE);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** The whole running product: the listener, the scheduled jobs and the background services. */
export async function startServer(config, appOptions) {
  const context = await openContext(config);
  const app = await buildApp(context, appOptions);
  const url = await listen(config, (address) => app.listen(address)).catch(async (error) => {
    await context.close();
    throw error;
  });
  const stops = [startScheduler(context, jobs), ...(await Promise.all(services.map((start) => start(context))))];

  async function close() {
    await finishRequests(app);
    await Promise.all(stops.map((stop) => stop()));
    await context.close();
  }
  return { url, app, context, close };
}
