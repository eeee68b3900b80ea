import { createRemoteJWKSet, jwtVerify } from 'jose';
import { z } from 'zod';
import { Problem } from '#contract';
import { isSetUp, type StoreSettings } from '../settings.ts';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const aboutPurchase = z.object({ purchaseToken: z.string() }).optional();
const Notification = z.object({
  packageName: z.string(),
  subscriptionNotification: aboutPurchase,
  voidedPurchaseNotification: aboutPurchase,
});

function decode(base64: string) {
  try {
    return Notification.parse(JSON.parse(Buffer.from(base64, 'base64').toString()));
  } catch {
    // Pub/Sub would send an unreadable message again and again if it were refused.
    return undefined;
  }
}

/** Returns a function that gives the purchase token that a Pub/Sub push is about, if it is about one of ours. */
export function pushReader(settings: StoreSettings, now: () => Date) {
  if (
    !isSetUp(
      settings,
      ['GOOGLE_PUSH_ACCOUNT', 'GOOGLE_PUSH_AUDIENCE', 'GOOGLE_PUSH_KEYS_URL'],
      ['GOOGLE_KEY_FILE'],
    )
  ) {
    return undefined;
  }
  const keys = createRemoteJWKSet(new URL(settings.GOOGLE_PUSH_KEYS_URL));

  const isOurSender = (authorization = '') =>
    jwtVerify(authorization.replace(/^Bearer +/i, ''), keys, {
      algorithms: ['RS256'],
      issuer: ISSUERS,
      audience: settings.GOOGLE_PUSH_AUDIENCE,
      requiredClaims: ['exp'],
      currentDate: now(),
    }).then(
      // Google signs a token with any audience for any of its customers, so the account is what counts.
      ({ payload }) => payload.email === settings.GOOGLE_PUSH_ACCOUNT && payload.email_verified === true,
      () => false,
    );

  return async (data: string, authorization?: string) => {
    if (!(await isOurSender(authorization))) {
      throw new Problem('unauthorized', 'This push could not be traced to our Pub/Sub subscription.');
    }
    const notification = decode(data);
    if (!notification || notification.packageName !== settings.APP_ID) return undefined;
    return (notification.subscriptionNotification ?? notification.voidedPurchaseNotification)?.purchaseToken;
  };
}
