// Stands in for modules/store-purchases, written from its Swift and Kotlin. It tests our side of each call only.
const { act } = require('@testing-library/react-native');
const { Platform } = require('react-native');

const onIos = Platform.OS === 'ios';
const listeners = new Set();

const store = {
  name: onIos ? 'apple' : 'google',
  held: [],
  /** Puts a paid purchase in the shopper's store account. */
  hold(receipt) {
    store.held.push({ receipt, ...(onIos && { unfinishedId: `id of ${receipt}` }) });
    return store.held.at(-1);
  },
  /** Apple waits for the app to finish a purchase. Google waits for the server, so nothing shows here. */
  unfinished: () => store.held.filter(({ unfinishedId }) => unfinishedId).map(({ receipt }) => receipt),
  announce: () => act(() => listeners.forEach((listener) => listener())),
  reset() {
    store.held = [];
    Object.assign(storePurchases, {
      getProduct: jest.fn(async () => ({ name: 'Plus', price: '3,49 €', period: 'P1M' })),
      purchase: jest.fn(async () => ({ outcome: 'purchased', ...store.hold('bought') })),
      getPurchases: jest.fn(async () => store.held.map((purchase) => ({ ...purchase }))),
      signInAgain: onIos ? jest.fn(async () => true) : undefined,
      finish: onIos ? finish : undefined,
    });
  },
};

async function finish(id) {
  for (const purchase of store.held) if (purchase.unfinishedId === id) delete purchase.unfinishedId;
}

const storePurchases = {
  addListener(_, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

module.exports = { store, storePurchases };
