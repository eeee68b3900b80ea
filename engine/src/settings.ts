import { join } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http(s) address' });

const hostsWithPorts = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(z.string().regex(/^[^/@]+:\d{1,5}$/, 'must be a list of host:port')));

export const engineSettings = z.object({
  MODELS_DIR: z.string().default(join(envPaths('trust-check', { suffix: '' }).cache, 'models')),
  HF_ENDPOINT: webAddress.default('https://huggingface.co'),
  HF_TOKEN: z
    .string()
    .trim()
    .regex(/^[!-~]*$/, 'must be a token')
    .optional(),
  HF_HUB_DOWNLOAD_TIMEOUT: z.coerce.number().positive().default(30),
  ALLOW_FETCH_HOSTS: hostsWithPorts.default([]),
  JUDGE_URL: webAddress.optional(),
  JUDGE_MODEL: z.string().optional(),
});
export type EngineSettings = z.output<typeof engineSettings>;

/** Checks the environment against a schema, naming each wrong setting. An empty value counts as unset. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
): z.output<Schema> {
  const parsed = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')),
  );
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new SetupError(`Wrong setting. ${faults.join('; ')}`);
}

/** Something that whoever runs the program must put right; its message says what. */
export class SetupError extends Error {}
