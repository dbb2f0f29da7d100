import { readConfig } from '../config.js';
import { startServer } from '../start-server.js';

export async function run() {
  const config = readConfig();
  const server = await startServer(config);
  console.log(`EWMS is running at ${server.url} (data in ${config.DATA_DIR})`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
}
