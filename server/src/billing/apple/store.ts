import { createPrivateKey } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { StoreGateway, StoreState, SubscriptionRef } from '../gateway.ts';
import { isSetUp, readKeyFile, type StoreSettings } from '../settings.ts';
import { type AskStore, ignoreRefusal, notVouchedFor } from '../store-api.ts';
import { accessOf, Notification, Renewal, Statuses, Transaction } from './payloads.ts';
import { readSigned } from './signed-data.ts';

/** No such account, original transaction or transaction. Apple's other 404s ask for a retry. */
const NotFound = z.object({ errorCode: z.literal([4040001, 4040005, 4040010]) });

const refOf = ({ environment, originalTransactionId }: Transaction): SubscriptionRef => ({
  environment: environment === 'Production' ? 'production' : 'sandbox',
  key: originalTransactionId,
});

function parseKey(pem: string) {
  const key = createPrivateKey(pem);
  z.literal('prime256v1').parse(key.asymmetricKeyDetails?.namedCurve);
  return key;
}

export function appleStore(
  settings: StoreSettings,
  now: () => Date,
  ask: AskStore,
): StoreGateway | undefined {
  if (
    !isSetUp(
      settings,
      ['APPLE_KEY_FILE', 'APPLE_KEY_ID', 'APPLE_ISSUER_ID', 'APPLE_API_URL', 'APPLE_SANDBOX_API_URL'],
      ['APP_ID'],
    )
  ) {
    return undefined;
  }
  const apiKey = readKeyFile('APPLE_KEY_FILE', settings.APPLE_KEY_FILE, 'a .p8 key', parseKey);
  const apiUrls = { production: settings.APPLE_API_URL, sandbox: settings.APPLE_SANDBOX_API_URL };
  const OurTransaction = Transaction.extend({ bundleId: z.literal(settings.APP_ID) });

  const apiToken = () =>
    new SignJWT({ bid: settings.APP_ID })
      .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID, typ: 'JWT' })
      .setIssuer(settings.APPLE_ISSUER_ID)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(now())
      .setExpirationTime(addMinutes(now(), 5))
      .sign(apiKey);

  async function read<Payload>(jws: string, schema: z.ZodType<Payload>): Promise<Payload> {
    const parsed = schema.safeParse(await readSigned(jws, settings.APPLE_ROOT_SHA256));
    if (!parsed.success) throw notVouchedFor('This is not a purchase of this app’s subscription.');
    return parsed.data;
  }

  async function lookUp({ environment, key }: SubscriptionRef): Promise<StoreState> {
    const stateAt = now();
    const { data } = await ask(`${apiUrls[environment]}/inApps/v1/subscriptions/${key}`, {
      headers: { authorization: `Bearer ${await apiToken()}` },
      answer: Statuses,
      meansUnknown: async (response) => NotFound.safeParse(await response.json()).success,
    });
    const last = data
      .flatMap((group) => group.lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === key);
    if (!last) throw notVouchedFor('The store does not know this purchase.');
    const transaction = await read(last.signedTransactionInfo, OurTransaction);
    return {
      store: 'apple',
      ...refOf(transaction),
      ...accessOf(last.status, transaction, await read(last.signedRenewalInfo, Renewal)),
      stateAt,
      billingId: transaction.appAccountToken ?? null,
      boughtAt: transaction.transactionReason === 'PURCHASE' ? transaction.purchaseDate : null,
    };
  }

  // A receipt saved before a refund still verifies, so it only says which subscription to look up.
  const verify = async (receipt: string) => lookUp(refOf(await read(receipt, OurTransaction)));

  return {
    verify,
    lookUp,
    async hear(signedPayload) {
      const receipt = (await read(signedPayload, Notification)).data?.signedTransactionInfo;
      return receipt ? verify(receipt).catch(ignoreRefusal) : null;
    },
  };
}
