import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join, resolve } from 'node:path';
import envPaths from 'env-paths';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { engineSettings, parseSettings } from '#engine';
import { storeSettings } from './billing/settings.ts';

const MAX_DEFAULT_THREADS = 4;

function wholeNumber(least: number, most: number) {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number({ error }).refine((n) => Number.isInteger(n) && n >= least && n <= most, error);
}

const hourlyLimit = wholeNumber(1, 1_000_000_000);
const folder = z.string().transform((path) => resolve(path));

const isProxyAddress = (entry: string) =>
  ['loopback', 'linklocal', 'uniquelocal'].includes(entry) ||
  z.union([z.ipv4(), z.ipv6()]).safeParse(entry).success ||
  (ipaddr.isValidCIDR(entry) && ipaddr.parseCIDR(entry)[1] > 0);

const serverSettings = engineSettings.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(8787),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http(s) address' })
    .transform((address) => address.replace(/\/$/, ''))
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine((list) => list.every(isProxyAddress), 'must list the proxies’ addresses or CIDR ranges')
    .default([]),
  WEB_DIR: folder
    .refine((path) => existsSync(join(path, 'index.html')), 'must be a folder that holds index.html')
    .optional(),

  DATA_DIR: folder.default(envPaths('trust-check', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address')
    .optional(),

  // A worker takes up to 1.2 GB, so a second would take the server past 2.5 GB.
  WORKERS: wholeNumber(1, 256).default(1),
  WORKER_THREADS: wholeNumber(1, 64).optional(),
  QUEUE_PER_WORKER: wholeNumber(0, 100).default(6),

  SIGNUPS_PER_HOUR: hourlyLimit.default(20),
  FAILED_CHECKS_PER_HOUR: hourlyLimit.default(60),

  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
  MAIL_DIR: folder.optional(),
  MAIL_FROM: z.email('must be an e-mail address').optional(),
  SUPPORT_EMAIL: z.email('must be an e-mail address').optional(),
  OPERATOR_NAME: z.string().optional(),

  BILLING: z.literal('test', 'must be "test" or unset').optional(),
  ...storeSettings.shape,

  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
export type Settings = z.output<typeof serverSettings> & { WORKER_THREADS: number };

/** Throws a SetupError that names each wrong setting. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const settings = parseSettings(serverSettings, env);
  const coresEach = Math.max(1, Math.floor(availableParallelism() / settings.WORKERS));
  return { WORKER_THREADS: Math.min(coresEach, MAX_DEFAULT_THREADS), ...settings };
}
