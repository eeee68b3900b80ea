import { z } from 'zod';
import { AcceptedStores, Me, Problem, ReceiptRequest, Store } from '#contract';
import { describeUser } from '../accounts/me.ts';
import { type Api, answers, NO_CONTENT, OPEN_TO_ALL } from '../http/api.ts';
import { callerOf } from '../http/authentication.ts';
import { limits } from '../limits/limits.ts';
import { spendAllowance } from '../limits/rate-limit.ts';
import type { Services } from '../services.ts';
import { givesAccess } from './entitlement.ts';
import { acceptState } from './subscriptions.ts';

export function billingRoutes(api: Api, services: Services): void {
  const { db, stores, now } = services;

  api.get(
    '/billing/stores',
    { schema: { summary: 'List the stores whose receipts are accepted', response: answers(AcceptedStores) } },
    async () => ({ stores: Store.options.filter((store) => stores[store]) }),
  );

  api.post(
    '/billing/verify',
    { schema: { summary: 'Verify a store receipt', body: ReceiptRequest, response: answers(Me) } },
    async (request) => {
      const { user } = callerOf(request);
      const { store, receipt, ...terms } = request.body;
      const gateway = stores[store];
      if (!gateway) throw new Problem('invalid_receipt', `This server does not accept ${store} receipts.`);
      await spendAllowance(db, limits.receipts(user.id), now());
      const state = await gateway.verify(receipt);
      const subscription = await acceptState(db, state, now(), { userId: user.id, ...terms });
      if (terms.restore && subscription.ownerId !== user.id && givesAccess(subscription, now())) {
        throw new Problem(
          'subscription_in_account',
          'This subscription belongs to an e-mail account. Sign in to it, or confirm that the subscription is to leave it.',
        );
      }
      return describeUser(services, user);
    },
  );

  /** Success is answered only once the state is stored. After anything else the store sends it again. */
  async function notified(store: Store, payload: string, authorization?: string) {
    const hear = stores[store]?.hear;
    if (!hear) throw new Problem('not_found', `This server is not set up for ${store} notifications.`);
    const state = await hear(payload, authorization);
    if (state) await acceptState(db, state, now());
  }

  api.post(
    '/billing/apple/notifications',
    {
      schema: {
        ...OPEN_TO_ALL,
        summary: 'Receive an App Store Server Notification, version 2',
        body: z.object({ signedPayload: z.string() }),
        response: NO_CONTENT,
      },
    },
    async ({ body }, reply) => {
      await notified('apple', body.signedPayload);
      return reply.code(204).send();
    },
  );

  api.post(
    '/billing/google/notifications',
    {
      schema: {
        ...OPEN_TO_ALL,
        summary: 'Receive a Google Play notification, by authenticated Pub/Sub push',
        body: z.object({ message: z.object({ data: z.string().default('') }) }),
        response: NO_CONTENT,
      },
    },
    async ({ body, headers }, reply) => {
      await notified('google', body.message.data, headers.authorization);
      return reply.code(204).send();
    },
  );
}
