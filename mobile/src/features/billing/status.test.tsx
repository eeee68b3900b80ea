import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { launch, tap, withStandIn } from '@/testing/app';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const server = withStandIn();

const openWith = (changes) => {
  Object.assign(server.state.me.entitlement, { store: 'google', periodEnd: '2099-03-15T12:00:00Z' }, changes);
  return launch('/settings');
};

test.each([
  [{ status: 'none', store: null, periodEnd: null }, '1 free check a week'],
  [{ status: 'active' }, 'Renews on 15 Mar 2099'],
  [{ status: 'canceled' }, "Ends on 15 Mar 2099 and won't renew"],
  [{ status: 'past_due' }, 'You can keep checking until 15 Mar 2099'],
  [{ status: 'past_due', periodEnd: '2020-01-01T00:00:00Z' }, /couldn't take your last payment/],
  [{ status: 'active', billedTwice: true }, /more than one subscription/],
])('%j is shown as %s', async (entitlement, words) => {
  await openWith(entitlement);
  expect(screen.getByText(words)).toBeTruthy();
});

test.each([
  ['apple', 'https://apps.apple.com/account/subscriptions'],
  ['google', 'https://play.google.com/store/account/subscriptions'],
])('a subscription billed by %s is managed there, on either phone', async (billedBy, address) => {
  const openURL = Linking.openURL.mockClear();
  await openWith({ status: 'active', store: billedBy });
  await tap('Manage subscription');
  expect(openURL).toHaveBeenCalledWith(expect.stringContaining(address));
});

test.each([
  ['none', 0],
  ['canceled', 0],
  ['active', 1],
  ['past_due', 1],
])('with the status %s, Delete account has %i warnings about billing', async (status, count) => {
  await openWith({ status });
  await tap('Delete account');
  expect(screen.queryAllByText(/goes on billing/)).toHaveLength(count);
});
