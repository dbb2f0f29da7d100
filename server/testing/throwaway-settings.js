import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { newId } from '../database/ids.js';

async function administer(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function throwawayPostgres(serverUrl) {
  const name = `test_${newId()}`;
  await administer(serverUrl, `create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href,
    drop: () => administer(serverUrl, `drop database ${name} with (force)`),
  };
}

/** Environment variables for an empty install: on SQLite, or in a new database of the server at TEST_DATABASE_URL. */
export async function throwawaySettings({ postgresUrl = process.env.TEST_DATABASE_URL } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'ewms-test-'));
  const database = postgresUrl ? await throwawayPostgres(postgresUrl) : undefined;
  return {
    env: { DATA_DIR: folder, DATABASE_URL: database?.url ?? '', HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'error' },
    async remove() {
      await database?.drop();
      await rm(folder, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
