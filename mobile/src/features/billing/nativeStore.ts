import { SUBSCRIPTION_PRODUCT_ID } from '@contract';
import { Platform } from 'react-native';
import { storePurchases } from '../../../modules/store-purchases';
import type { StoreClient } from './storeClient';

function native() {
  if (!storePurchases) throw new Error('This build has no StorePurchases module.');
  return storePurchases;
}

const purchases = async () => native().getPurchases(SUBSCRIPTION_PRODUCT_ID);

export const nativeStore: StoreClient = {
  store: Platform.OS === 'ios' ? 'apple' : 'google',
  product: async () => native().getProduct(SUBSCRIPTION_PRODUCT_ID),
  sell: async (billingId) => native().purchase(SUBSCRIPTION_PRODUCT_ID, billingId),
  outstanding: purchases,
  restorable: async () => ((await native().signInAgain?.()) === false ? null : purchases()),
  finish: async (unfinishedId) => native().finish?.(unfinishedId),
  onChange: (listener) => storePurchases?.addListener('onChange', listener),
};
