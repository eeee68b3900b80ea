import { screen } from '@testing-library/react-native';
import { redirectSystemPath } from '../../../app/+native-intent';
import { launch, withStandIn } from '@/testing/app';

const server = withStandIn();

test("the mail's link, opened on a cold start, is redeemed once and leads to Settings", async () => {
  const link = 'trustcheck://sign-in?token=abc123';
  expect(redirectSystemPath({ path: link })).toBe(link);
  server.state.mailedTo = 'ada@example.com';
  const app = await launch('/sign-in?token=abc123');
  expect(await screen.findByText('ada@example.com')).toBeTruthy();
  expect(app.getPathname()).toBe('/settings');
  expect(server.callsTo('POST /auth/verify').map(({ data }) => data)).toEqual(['{"token":"abc123"}']);
});
