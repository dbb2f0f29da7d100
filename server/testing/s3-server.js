import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CreateBucketCommand, DeleteObjectCommand, PutObjectCommand } from '@aws-sdk/client-s3';
import { newId } from '../database/ids.js';
import { s3Client } from '../storage/s3.js';
import { findProgram } from './find-program.js';
import { freePort, launch } from './processes.js';

export const hasS3 = Boolean(findProgram('weed'));

/** A throwaway SeaweedFS on loopback with one empty bucket. Gives the settings that reach it as `env`. */
export async function startS3() {
  const folder = await mkdtemp(join(tmpdir(), 'ewms-s3-'));
  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const name of [`${part}.port`, `${part}.port.grpc`]) ports[name] = await freePort();
  }
  const [accessKey, secretKey] = [newId(), newId()];
  const identities = [
    { name: 'test', credentials: [{ accessKey, secretKey }], actions: ['Admin', 'Read', 'Write', 'List'] },
  ];
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities }));
  const flags = {
    ...ports,
    dir: folder,
    // Unless told otherwise, it listens on every address and reports to its makers.
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 100,
    'volume.preStopSeconds': 0,
    s3: true,
    's3.port.iceberg': 0,
    's3.config': 's3.json',
  };
  const args = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const program = launch(findProgram('weed'), ['server', ...args], { cwd: folder });

  const env = {
    S3_ENDPOINT: `http://127.0.0.1:${ports['s3.port']}`,
    S3_BUCKET: 'documents',
    S3_REGION: 'us-east-1',
    S3_ACCESS_KEY_ID: accessKey,
    S3_SECRET_ACCESS_KEY: secretKey,
  };
  const client = s3Client(env);
  const succeeds = (Command, input) => client.send(new Command({ Bucket: env.S3_BUCKET, ...input })).catch(() => false);
  await program.waitFor('the bucket', () => succeeds(CreateBucketCommand));
  await program.waitFor('a volume', () => succeeds(PutObjectCommand, { Key: 'probe', Body: 'probe' }));
  await succeeds(DeleteObjectCommand, { Key: 'probe' });
  client.destroy();

  return {
    env,
    async close() {
      await program.stop('SIGKILL');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
