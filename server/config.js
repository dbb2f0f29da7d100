import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { CommandError } from './command-error.js';

const address = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])]);
const areAddresses = (list) => list.split(',').every((item) => address.safeParse(item.trim()).success);

const settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DATA_DIR: z
    .string()
    .default(join(homedir(), '.ewms'))
    .transform((path) => resolve(path)),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// address' }).optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'expected an http:// or https:// address' }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  EXTRACT_TEXT: z.stringbool().default(true),
  OCR_LANGUAGES: z.string().default('eng+vie'),
  OCR_DATA_DIR: z.string().optional(),
  ALLOW_NEW_WORKSPACES: z.stringbool().default(false),
  TRUST_PROXY: z.string().refine(areAddresses, 'expected addresses or ranges, such as 127.0.0.1,10.0.0.0/8').optional(),
  SENTRY_DSN: z.url({ protocol: /^https?$/, error: 'expected the DSN of a Sentry project' }).optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
});

const S3_SETTINGS = ['S3_BUCKET', 'S3_ENDPOINT', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];

/** Settings keep the names of their environment variables. An empty variable counts as unset. */
export function readConfig(env = process.env) {
  const { data, error } = settings.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (error) throw new CommandError(`The setting ${error.issues[0].path[0]} is wrong: ${error.issues[0].message}`);
  const missing = S3_SETTINGS.filter((name) => !data[name]);
  if (missing.length > 0 && missing.length < S3_SETTINGS.length)
    throw new CommandError(`S3 storage also needs ${missing.join(', ')}.`);
  return data;
}
