import { createPrivateKey } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { addSeconds } from 'date-fns/addSeconds';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { readKeyFile, storeAddress } from '../settings.ts';
import type { AskStore } from '../store-api.ts';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const EXPIRY_MARGIN_SECONDS = 120;

const KeyFile = z.object({
  client_email: z.email(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: storeAddress,
});
const Grant = z.object({ access_token: z.string(), expires_in: z.number() });

/** Returns a function that gives the header for a call to Google Play, reusing a token while it lasts. */
export function serviceAccount(keyFile: string, now: () => Date, ask: AskStore) {
  const account = readKeyFile('GOOGLE_KEY_FILE', keyFile, 'a service account’s JSON key', (json) =>
    KeyFile.parse(JSON.parse(json)),
  );

  async function newToken() {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(account.client_email)
      .setAudience(account.token_uri)
      .setIssuedAt(now())
      .setExpirationTime(addHours(now(), 1))
      .sign(account.private_key);
    const grant = await ask(account.token_uri, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
      answer: Grant,
    });
    return {
      value: grant.access_token,
      usableUntil: addSeconds(now(), grant.expires_in - EXPIRY_MARGIN_SECONDS),
    };
  }

  let token: Awaited<ReturnType<typeof newToken>> | undefined;
  return async () => {
    if (!token || token.usableUntil <= now()) token = await newToken();
    return { authorization: `Bearer ${token.value}` };
  };
}
