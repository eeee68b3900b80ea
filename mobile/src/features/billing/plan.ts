import type { StoreClient } from './storeClient';

const UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' } as const;

export interface Plan {
  name: string;
  price: string;
  period: { count: number; unit: (typeof UNITS)[keyof typeof UNITS] };
}

/** Rejects a period that cannot be put into words, as a price must never be shown without one. */
export async function planOf(storeClient: StoreClient): Promise<Plan> {
  const { name, price, period } = await storeClient.product();
  const [, count, letter] = /^P(\d+)([DWMY])$/.exec(period) ?? [];
  if (!letter) throw new Error(`Unknown billing period ${period}.`);
  return { name, price, period: { count: Number(count), unit: UNITS[letter as keyof typeof UNITS] } };
}
