import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { SetupError } from '#engine';

const APPLE_ROOT_CA_G3 = '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179';

/** Keys and tokens travel to these addresses, so plain http is for this machine only. */
export const storeAddress = z
  .url('must be an https address')
  .regex(/^https:\/\/|^http:\/\/127\.0\.0\.1:\d+(\/|$)/, 'must be an https address')
  .transform((address) => address.replace(/\/$/, ''));

export const storeSettings = z.object({
  APP_ID: z
    .string()
    .regex(/^[\w-]+(\.[\w-]+)+$/, 'must look like com.example.app')
    .optional(),

  APPLE_KEY_FILE: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_ISSUER_ID: z.string().optional(),
  APPLE_API_URL: storeAddress.optional(),
  APPLE_SANDBOX_API_URL: storeAddress.optional(),
  APPLE_ROOT_SHA256: z
    .string()
    .transform((fingerprint) => fingerprint.replace(/[\s:]/g, '').toUpperCase())
    .pipe(z.string().regex(/^[\dA-F]{64}$/, 'must be a SHA-256 fingerprint'))
    .default(APPLE_ROOT_CA_G3),

  GOOGLE_KEY_FILE: z.string().optional(),
  GOOGLE_API_URL: storeAddress.optional(),
  GOOGLE_PUSH_ACCOUNT: z.email('must be an e-mail address').optional(),
  GOOGLE_PUSH_AUDIENCE: z.string().optional(),
  GOOGLE_PUSH_KEYS_URL: storeAddress.optional(),
});
export type StoreSettings = z.output<typeof storeSettings>;

/** True when all of a group and what it needs is set, false when none of it is. Anything between is refused. */
export function isSetUp<Name extends keyof StoreSettings>(
  settings: StoreSettings,
  group: Name[],
  needs: Name[],
): settings is StoreSettings & Record<Name, string> {
  const given = group.find((name) => settings[name]);
  if (!given) return false;
  const missing = [...group, ...needs].filter((name) => !settings[name]);
  if (missing.length > 0) throw new SetupError(`Wrong setting. ${given} also needs ${missing.join(', ')}.`);
  return true;
}

export function readKeyFile<Key>(setting: string, path: string, what: string, parse: (text: string) => Key) {
  try {
    return parse(readFileSync(path, 'utf8'));
  } catch {
    // The cause is left out, as a parser's message may quote the key.
    throw new SetupError(`Wrong setting. ${setting}: must be a readable file that holds ${what}`);
  }
}
