import { SUBSCRIPTION_PRODUCT_ID } from '#contract';
import type { StoreGateway, StoreState } from '../gateway.ts';
import { isSetUp, type StoreSettings } from '../settings.ts';
import { type AskStore, ignoreRefusal, notVouchedFor } from '../store-api.ts';
import { Purchase, stateOf } from './purchase.ts';
import { pushReader } from './push.ts';
import { serviceAccount } from './service-account.ts';

/** Printable ASCII, but not dots alone, which would climb the address's path. */
const TOKEN = /^(?!\.+$)[!-~]{1,2000}$/;
/** Malformed or another app's, never issued, and expired more than 60 days ago. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

export function googleStore(
  settings: StoreSettings,
  now: () => Date,
  ask: AskStore,
): StoreGateway | undefined {
  const readPush = pushReader(settings, now);
  if (!isSetUp(settings, ['GOOGLE_KEY_FILE', 'GOOGLE_API_URL'], ['APP_ID'])) return undefined;
  const authorize = serviceAccount(settings.GOOGLE_KEY_FILE, now, ask);
  const purchases = `${settings.GOOGLE_API_URL}/androidpublisher/v3/applications/${settings.APP_ID}/purchases`;

  async function verify(token: string): Promise<StoreState> {
    if (!TOKEN.test(token)) throw notVouchedFor('This is not a Google Play purchase token.');
    const tokenPath = `tokens/${encodeURIComponent(token)}`;
    const headers = await authorize();
    const askedAt = now();
    const purchase = await ask(`${purchases}/subscriptionsv2/${tokenPath}`, {
      headers,
      answer: Purchase,
      meansUnknown: ({ status }) => UNKNOWN_TOKEN_STATUSES.includes(status),
    });
    const state = stateOf(token, purchase, askedAt);
    if (purchase.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING') return state;
    const acknowledge = () =>
      ask(`${purchases}/subscriptions/${SUBSCRIPTION_PRODUCT_ID}/${tokenPath}:acknowledge`, {
        method: 'POST',
        headers: { ...headers, 'content-type': 'application/json' },
        body: '{}',
      });
    return { ...state, acknowledge };
  }

  return {
    verify,
    lookUp: ({ key }) => verify(key),
    hear:
      readPush &&
      (async (data, authorization) => {
        const token = await readPush(data, authorization);
        return token ? verify(token).catch(ignoreRefusal) : null;
      }),
  };
}
