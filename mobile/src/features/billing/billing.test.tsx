import { PROBLEM_STATUS, SUBSCRIPTION_PRODUCT_ID } from '@contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Platform } from 'react-native';
import { http } from '@/api/http';
import { bringToFront, launch, pass, setConnected, tap, withStandIn } from '@/testing/app';
import { store, storePurchases } from './testing/storePurchases';

jest.mock('../../../modules/store-purchases', () => require('./testing/storePurchases'));

const server = withStandIn();
const onIos = Platform.OS === 'ios';
const ifIos = (receipts) => (onIos ? receipts : []);
const shown = (words) => expect(screen.getByText(words)).toBeTruthy();
const checksSent = () => server.callsTo('POST /checks').length;

let accepted, sent, answerTo;

beforeEach(() => {
  store.reset();
  server.state.me.quota.freeLeft = 0;
  [accepted, sent] = [[store.name], []];
  /** 'grant', 'held by another user', or a problem's code. */
  answerTo = () => 'grant';
  const standIn = http.defaults.adapter;
  http.defaults.adapter = async (config) => {
    const reply = (status, data) => ({ status, config, headers: {}, data: JSON.stringify(data) });
    if (config.url === '/billing/stores') return reply(200, { stores: accepted });
    if (config.url !== '/billing/verify') return standIn(config);
    sent.push(JSON.parse(config.data));
    const code = answerTo(sent.at(-1));
    if (code === 'grant') return standIn(config);
    if (!PROBLEM_STATUS[code]) return reply(200, server.state.me);
    throw new AxiosError(code, undefined, config, null, reply(PROBLEM_STATUS[code], { code, message: '' }));
  };
});

async function reachPaywall() {
  await launch();
  fireEvent.changeText(screen.getByLabelText('Link to the listing'), 'https://stand-in.example/fine');
  await tap('Check');
}

describe('the paywall', () => {
  test.each([
    ['P1M', '3,49 € per month'],
    ['P3M', '3,49 € every 3 months'],
    ['P1Y', '3,49 € per year'],
    ['P7D', '3,49 € every 7 days'],
  ])('shows the store’s price for %s, and never the test plan', async (period, words) => {
    storePurchases.getProduct.mockResolvedValue({ name: 'Plus', price: '3,49 €', period });
    await reachPaywall();
    shown(words);
    shown(`Renews automatically until you cancel in ${onIos ? 'the App Store' : 'Google Play'}.`);
    expect(screen.queryByText('Test mode')).toBeNull();
  });

  test('sells nothing without a price', async () => {
    storePurchases.getProduct.mockRejectedValueOnce(new Error('no store'));
    await reachPaywall();
    shown(/couldn't get the price/);
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
    await tap('Retry');
    shown('3,49 € per month');
  });

  test('sells nothing offline', async () => {
    await reachPaywall();
    setConnected(false);
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test('sells nothing that the server could not verify', async () => {
    accepted = ['test'];
    await reachPaywall();
    await tap('Subscribe');
    shown(/aren't sold in this version/);
    expect(storePurchases.purchase).not.toHaveBeenCalled();
  });

  test('sells nothing to someone who has just subscribed on another device', async () => {
    await reachPaywall();
    Object.assign(server.state.me.entitlement, { status: 'active', periodEnd: '2099-01-01T00:00:00Z' });
    await tap('Subscribe');
    expect([storePurchases.purchase.mock.calls, checksSent()]).toEqual([[], 1]);
  });

  test('offers to fix a failing payment, not to buy again', async () => {
    Object.assign(server.state.me.entitlement, {
      status: 'past_due',
      store: 'apple',
      periodEnd: '2020-01-01T00:00:00Z',
    });
    await reachPaywall();
    expect(screen.getByRole('button', { name: 'Update payment method' })).toBeTruthy();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });
});

describe('buying', () => {
  test('passes the billing id, has the receipt verified, finishes it and resumes the check', async () => {
    await reachPaywall();
    await tap('Subscribe');
    expect(storePurchases.purchase.mock.calls).toEqual([
      [SUBSCRIPTION_PRODUCT_ID, server.state.me.user.billingId],
    ]);
    expect(sent).toEqual([{ store: store.name, receipt: 'bought', restore: false }]);
    expect([store.unfinished(), checksSent()]).toEqual([[], 1]);
    expect(await screen.findByText('Looks fine to buy')).toBeTruthy();
  });

  test.each([
    ['cancelled', async () => ({ outcome: 'cancelled' }), /Purchase cancelled/],
    ['pending', async () => ({ outcome: 'pending' }), /waiting for approval/],
    ['owned already', async () => ({ outcome: 'owned' }), /Tap Restore/],
    ['refused', () => Promise.reject(new Error('declined')), /didn't go through/],
  ])('a purchase that is %s changes nothing, says so, and can be tried again', async (_, purchase, words) => {
    storePurchases.purchase.mockImplementation(purchase);
    await reachPaywall();
    await tap('Subscribe');
    shown(words);
    expect([sent, checksSent()]).toEqual([[], 0]);
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  test.each(['busy', 'invalid_receipt'])('a purchase answered with %s stays unfinished', async (code) => {
    answerTo = () => code;
    await reachPaywall();
    await tap('Subscribe');
    shown(/don't need to pay again/);
    expect([store.unfinished(), checksSent()]).toEqual([ifIos(['bought']), 0]);
  });

  test.each(['busy', 'invalid_receipt'])(
    'after %s, it stays "confirming", is not sold twice, and is sent again',
    async (code) => {
      answerTo = () => code;
      await reachPaywall();
      await tap('Subscribe');
      await tap('Close');
      shown('Confirming your purchase');
      await tap('Settings', 'tab');
      expect(screen.queryByText('Free plan')).toBeNull();
      await tap('Check', 'tab');
      await tap('Check');
      await pass(61_000);
      shown('Confirming your purchase');
      expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();

      answerTo = () => 'grant';
      await pass(61_000);
      expect([store.unfinished(), checksSent()]).toEqual([[], 1]);
    },
  );

  test('a purchase that the store takes back before it is confirmed can be made again', async () => {
    answerTo = () => 'invalid_receipt';
    await reachPaywall();
    await tap('Subscribe');
    store.held = [];
    await pass(61_000);
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });
});

describe('a purchase from outside the paywall', () => {
  test('is delivered at launch, without taking it from another user', async () => {
    store.hold('earlier');
    await launch();
    shown('Subscribed');
    expect([sent, store.unfinished()]).toEqual([
      [{ store: store.name, receipt: 'earlier', restore: false }],
      [],
    ]);
  });

  test('is delivered when the app returns to the front, past one that the server refuses', async () => {
    answerTo = ({ receipt }) => (receipt === 'refused' ? 'invalid_receipt' : 'grant');
    await launch();
    ['refused', 'offer code'].forEach(store.hold);
    await bringToFront();
    shown('Subscribed');
    expect(store.unfinished()).toEqual(ifIos(['refused']));
  });

  test.each([
    ['resumes the check while the paywall is open', false, 1],
    ['starts no check once the paywall was closed', true, 0],
  ])('approved later, %s', async (_, close, checks) => {
    await reachPaywall();
    if (close) await tap('Close');
    store.hold('approved');
    store.announce();
    await pass(100);
    expect([sent.length, checksSent()]).toEqual([1, checks]);
  });
});

describe('Restore', () => {
  test('alone moves a subscription from another user, and resumes the check', async () => {
    answerTo = ({ restore }) => (restore ? 'grant' : 'held by another user');
    store.hold('before the reinstall');
    await reachPaywall();
    expect(checksSent()).toBe(0);
    await tap('Restore');
    expect(checksSent()).toBe(1);
    if (onIos) expect(storePurchases.signInAgain).toHaveBeenCalledTimes(1);
  });

  test('says when there is nothing to restore, or no store to ask', async () => {
    await reachPaywall();
    await tap('Restore');
    shown(/No running subscription/);
    storePurchases.getPurchases.mockRejectedValue(new Error('no store'));
    await tap('Restore');
    shown(/can't reach the store/);
  });
});
