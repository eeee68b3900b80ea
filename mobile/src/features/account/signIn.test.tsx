import { fireEvent, screen } from '@testing-library/react-native';
import { redirectSystemPath } from '../../../app/+native-intent';
import { launch, pass, refuse, tap, withStandIn } from '@/testing/app';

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

async function askForCode(address = 'ada@example.com') {
  const app = await launch('/sign-in');
  fireEvent.changeText(screen.getByLabelText('E-mail address'), address);
  await tap('Send link and code');
  return app;
}
const codeField = () => screen.queryByLabelText('8-digit code');

test.each([
  [400, 'invalid_request', 'address_refused', /Mail to this address was refused/],
  [503, 'busy', 'no_mail', /isn't set up on this server/],
  [503, 'busy', 'mail_failed', /can't send mail right now/],
])('mail that fails with %i %s %s is explained', async (status, code, reason, words) => {
  refuse('POST /auth/magic-link', status, { code, reason });
  await askForCode();
  expect(screen.getByText(words)).toBeTruthy();
  expect(codeField()).toBeNull();
});

test("a slow mail's code has somewhere to be typed", async () => {
  refuse('POST /auth/magic-link', 503, { code: 'busy', reason: 'mail_slow' });
  await askForCode();
  expect(screen.getByText(/If it arrives, its code works/)).toBeTruthy();
  expect(codeField()).toBeTruthy();
});

test('a resent code can be typed for its own ten minutes, also after a restart', async () => {
  const app = await askForCode('ann@müller.example');
  await pass(9 * 60_000);
  await tap('Send a new code');
  await pass(5 * 60_000);
  app.unmount();
  await launch('/sign-in');
  expect(codeField()).toBeTruthy();
});

test('a spent code is not called wrong', async () => {
  refuse('POST /auth/verify', 400, { code: 'invalid_code', reason: 'code_spent' });
  await askForCode();
  fireEvent.changeText(codeField(), '12345678');
  await tap('Sign in');
  expect(screen.getByText(/used up or has expired/)).toBeTruthy();
});
