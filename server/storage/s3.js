import { createReadStream, createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  PutObjectCommand,
  S3Client,
  paginateListObjectsV2,
} from '@aws-sdk/client-s3';
import { Problem } from '../errors.js';

const PREFIX = 'files/';

// Its version is pinned, so its notice that later ones need a newer Node is nothing that an operator can act on.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';

export function s3Client(config) {
  return new S3Client({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    // Given outright, so the SDK never goes looking for credentials elsewhere.
    credentials: { accessKeyId: config.S3_ACCESS_KEY_ID, secretAccessKey: config.S3_SECRET_ACCESS_KEY },
    forcePathStyle: true,
    // Self-hosted stores differ in their support of the SDK's streamed checksums; `keep` sends one of its own.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5000,
      socketTimeout: 60_000,
      httpAgent: { maxSockets: 500 },
      httpsAgent: { maxSockets: 500 },
    },
  });
}

export function openS3Store(config, { scratchPath }) {
  const client = s3Client(config);
  const Bucket = config.S3_BUCKET;

  async function send(Command, key, input) {
    try {
      return await client.send(new Command({ Bucket, Key: PREFIX + key, ...input }));
    } catch (error) {
      if (error.name === 'NoSuchKey') throw Object.assign(error, { code: 'ENOENT' });
      throw Object.assign(new Problem('unavailable'), { cause: error });
    }
  }

  const read = async (key) => (await send(GetObjectCommand, key)).Body;

  return {
    async keep({ key, path, sizeBytes }) {
      const Body = createReadStream(path);
      const ChecksumSHA256 = Buffer.from(key, 'hex').toString('base64');
      await send(PutObjectCommand, key, { Body, ContentLength: sizeBytes, ChecksumSHA256 }).finally(() =>
        Body.destroy(),
      );
    },
    read,
    async withLocalFile(key, work) {
      const path = scratchPath();
      try {
        await pipeline(await read(key), createWriteStream(path));
        return await work(path);
      } finally {
        await rm(path, { force: true });
      }
    },
    remove: (key) => send(DeleteObjectCommand, key),
    async *keys() {
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket, Prefix: PREFIX })) {
        yield* Contents.map(({ Key }) => Key.slice(PREFIX.length));
      }
    },
  };
}
