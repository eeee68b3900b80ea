import { Me, Problem, ReceiptRequest } from '#contract';
import { describeUser } from '../accounts/me.ts';
import { type Api, answers } from '../http/api.ts';
import { callerOf } from '../http/authentication.ts';
import { limits } from '../limits/limits.ts';
import { spendAllowance } from '../limits/rate-limit.ts';
import type { Services } from '../services.ts';
import { recordSubscription } from './subscriptions.ts';

export function billingRoutes(api: Api, services: Services): void {
  const { db, stores, now } = services;

  api.post(
    '/billing/verify',
    { schema: { summary: 'Verify a store receipt', body: ReceiptRequest, response: answers(Me) } },
    async (request) => {
      const { user } = callerOf(request);
      const { store, receipt, restore } = request.body;
      const gateway = stores[store];
      if (!gateway) throw new Problem('invalid_receipt', `This server does not accept ${store} receipts.`);
      await spendAllowance(db, limits.receipts(user.id), now());
      await recordSubscription(db, await gateway.verify(receipt), now(), { userId: user.id, restore });
      return describeUser(services, user);
    },
  );
}
