import { screen } from '@testing-library/react-native';
import { launch, tap, withStandIn } from '@/testing/app';

process.env.EXPO_PUBLIC_BILLING = 'test';
afterAll(() => delete process.env.EXPO_PUBLIC_BILLING);

const server = withStandIn();

test('a phone build that asks for it buys through the test sheet, and only once that is confirmed', async () => {
  await launch('/paywall');
  expect(screen.getByText('Test mode')).toBeTruthy();
  await tap('Subscribe');
  expect(server.callsTo('POST /billing/verify')).toEqual([]);
  await tap('Confirm test payment');
  expect(JSON.parse(server.callsTo('POST /billing/verify')[0].data).store).toBe('test');
  expect(await screen.findByText('Subscribed')).toBeTruthy();
});
