import assert from 'node:assert';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { jwtVerify, SignJWT } from 'jose';
import { SUBSCRIPTION_PRODUCT_ID } from '#contract';
import { APP_ID, openStandIn } from './stand-in.ts';

const PURCHASES = `/androidpublisher/v3/applications/${APP_ID}/purchases`;
const READ = new RegExp(`^GET ${PURCHASES}/subscriptionsv2/tokens/([^/?]+)$`);
const ACKNOWLEDGE = new RegExp(
  `^POST ${PURCHASES}/subscriptions/${SUBSCRIPTION_PRODUCT_ID}/tokens/([^/?]+):acknowledge$`,
);
const ACCOUNT = 'billing@project.example';
const PUSH = { email: 'push@project.example', aud: 'https://trust.example/billing/google/notifications' };

export const newRsaKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Stands in for Google's token exchange, Play Developer API and signing keys. */
export async function openGooglePlay(now) {
  const [account, google] = [newRsaKeys(), newRsaKeys()];
  const accessTokens = new Map();
  const sold = new Map();

  async function grant(form) {
    assert(form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer');
    const { payload } = await jwtVerify(form.get('assertion'), account.publicKey, {
      algorithms: ['RS256'],
      issuer: ACCOUNT,
      audience: `${standIn.url}/token`,
      currentDate: now(),
    });
    assert(payload.scope.endsWith('/auth/androidpublisher') && payload.exp - payload.iat <= 3600);
    const access_token = randomUUID();
    accessTokens.set(access_token, addHours(now(), 1));
    return [200, { access_token, expires_in: 3599, token_type: 'Bearer' }];
  }

  const standIn = await openStandIn(async ({ route, token, body }) => {
    if (route === 'POST /token') return grant(new URLSearchParams(body));
    if (route === 'GET /certs') return [200, { keys: [google.publicKey.export({ format: 'jwk' })] }];
    assert(now() < accessTokens.get(token));
    const resource = sold.get(decodeURIComponent((READ.exec(route) ?? ACKNOWLEDGE.exec(route))[1]));
    if (!resource) return [resource === null ? 410 : 400, { error: {} }];
    if (READ.test(route)) return [200, resource];
    resource.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return [204];
  });

  /** A month's subscription, not yet acknowledged. */
  function sell({ billingId, productId = SUBSCRIPTION_PRODUCT_ID, ...changes } = {}) {
    const key = `${randomUUID()}.AO-J1_x`;
    const item = { productId, expiryTime: addHours(now(), 720).toISOString() };
    const resource = {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      lineItems: [item],
      externalAccountIdentifiers: billingId && { obfuscatedExternalAccountId: billingId },
      ...changes,
    };
    sold.set(key, resource);
    return {
      key,
      isAcknowledged: () => resource.acknowledgementState.endsWith('ACKNOWLEDGED'),
      become(state, expiry) {
        resource.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
        item.expiryTime = expiry?.toISOString();
      },
      forget: () => sold.set(key, null),
    };
  }

  /** What Pub/Sub would post. */
  async function push(notification, claims, key = google.privateKey) {
    const exp = Math.floor(addHours(now(), 1).getTime() / 1000);
    const issued = { iss: 'https://accounts.google.com', exp, email_verified: true, ...PUSH, ...claims };
    const token = await new SignJWT(issued).setProtectedHeader({ alg: 'RS256' }).sign(key);
    const data = Buffer.from(JSON.stringify({ packageName: APP_ID, ...notification })).toString('base64');
    return { headers: { authorization: `Bearer ${token}` }, json: { message: { data, messageId: '1' } } };
  }

  const keyFile = {
    client_email: ACCOUNT,
    private_key: account.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${standIn.url}/token`,
  };
  const env = {
    APP_ID,
    GOOGLE_KEY_FILE: await standIn.saveKey(JSON.stringify(keyFile)),
    GOOGLE_API_URL: standIn.url,
    GOOGLE_PUSH_ACCOUNT: PUSH.email,
    GOOGLE_PUSH_AUDIENCE: PUSH.aud,
    GOOGLE_PUSH_KEYS_URL: `${standIn.url}/certs`,
  };
  return Object.assign(standIn, { env, sell, push });
}
