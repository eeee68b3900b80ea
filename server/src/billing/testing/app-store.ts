import assert from 'node:assert';
import { generateKeyPairSync, randomInt, randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { jwtVerify } from 'jose';
import { SUBSCRIPTION_PRODUCT_ID } from '#contract';
import { makeChain } from './certificates.ts';
import { APP_ID, openStandIn } from './stand-in.ts';

export const STATUS = { paid: 1, expired: 2, billingRetry: 3, grace: 4, revoked: 5 };

/** Stands in for the App Store Server API, and signs as the App Store does under a root of its own. */
export async function openAppStore(now) {
  const chain = await makeChain();
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const [keyId, issuer] = ['TESTKEY123', randomUUID()];
  const sold = new Map();
  const sign = (payload) => chain.sign({ ...payload, signedDate: now().getTime() });
  const signedParts = async ({ status, transaction, renewal }) => ({
    status,
    signedTransactionInfo: await sign(transaction),
    signedRenewalInfo: await sign(renewal),
  });

  const standIn = await openStandIn(async ({ route, token }) => {
    const { payload, protectedHeader } = await jwtVerify(token, publicKey, {
      issuer,
      audience: 'appstoreconnect-v1',
      currentDate: now(),
    });
    assert(protectedHeader.kid === keyId && payload.bid === APP_ID && payload.exp - payload.iat <= 3600);
    const [, environment, id] = /^GET \/(\w+)\/inApps\/v1\/subscriptions\/(\d+)$/.exec(route);
    const subscription = sold.get(id);
    if (subscription?.transaction.environment !== environment) return [404, { errorCode: 4040010 }];
    const lastTransactions = [{ originalTransactionId: id, ...(await signedParts(subscription)) }];
    return [200, { environment, bundleId: APP_ID, data: [{ lastTransactions }] }];
  });

  /** A month's subscription. Tests change its `status`, `transaction` and `renewal` as Apple would. */
  function sell(changes) {
    const key = String(randomInt(2 ** 47));
    const subscription = {
      key,
      status: STATUS.paid,
      transaction: {
        transactionId: key,
        originalTransactionId: key,
        bundleId: APP_ID,
        productId: SUBSCRIPTION_PRODUCT_ID,
        environment: 'Production',
        transactionReason: 'PURCHASE',
        purchaseDate: now().getTime(),
        expiresDate: addHours(now(), 720).getTime(),
        ...changes,
      },
      renewal: { originalTransactionId: key, autoRenewStatus: 1 },
      receipt: () => sign(subscription.transaction),
      renew() {
        const { expiresDate } = subscription.transaction;
        subscription.status = STATUS.paid;
        Object.assign(subscription.transaction, {
          transactionId: String(randomInt(2 ** 47)),
          transactionReason: 'RENEWAL',
          purchaseDate: expiresDate,
          expiresDate: addHours(expiresDate, 720).getTime(),
        });
      },
      async notification(notificationType) {
        const { bundleId, environment } = subscription.transaction;
        const data = { bundleId, environment, ...(await signedParts(subscription)) };
        return sign({ notificationType, notificationUUID: randomUUID(), version: '2.0', data });
      },
      forget: () => sold.delete(key),
    };
    sold.set(key, subscription);
    return subscription;
  }

  const env = {
    APP_ID,
    APPLE_KEY_FILE: await standIn.saveKey(privateKey.export({ type: 'pkcs8', format: 'pem' })),
    APPLE_KEY_ID: keyId,
    APPLE_ISSUER_ID: issuer,
    APPLE_API_URL: `${standIn.url}/Production`,
    APPLE_SANDBOX_API_URL: `${standIn.url}/Sandbox`,
    APPLE_ROOT_SHA256: chain.rootSha256,
  };
  return Object.assign(standIn, { env, sell, sign });
}
