import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, Share } from 'react-native';
import { device, launch, pass, refuse, setConnected, tap, withStandIn } from '@/testing/app';

const server = withStandIn();
const linkField = () => screen.getByLabelText('Link to the listing');

async function checkLink(answer) {
  fireEvent.changeText(linkField(), `https://stand-in.example/${answer}`);
  await tap('Check');
}

test('acceptance 1: a fresh install signs in once, silently, and keeps its token in the secure store', async () => {
  await launch();
  expect(await screen.findByText('1 free check left this week')).toBeTruthy();
  expect(server.callsTo('POST /auth/anonymous')).toHaveLength(1);
  const { token } = JSON.parse(device.keychain.get('session'));
  expect(server.callsTo('GET /me')[0].headers.Authorization).toBe(`Bearer ${token}`);
  await tap('History', 'tab');
  expect(screen.getByText('No checks yet')).toBeTruthy();
});

test('acceptance 8: in airplane mode Check is disabled under the banner, until the network is back', async () => {
  device.connected = false;
  await launch();
  expect(screen.getByText("You're offline")).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
  setConnected(true);
  expect(await screen.findByText('1 free check left this week')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Check' })).toBeEnabled();
});

test.each([
  ['fine', 'Looks fine to buy'],
  ['check_first', 'Check first'],
  ['dont_buy', "Don't buy here"],
  ['not_enough_data', 'Not enough data'],
])('the verdict %s is shown and announced as "%s"', async (verdict, words) => {
  await launch();
  await checkLink(verdict);
  expect(await screen.findByText(words)).toBeTruthy();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    `${words}. ${server.state.checks[0].summary}`,
  );
});

test('Share summary hands the share sheet the verdict, the flags by severity and the disclaimer', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await launch();
  await checkLink('dont_buy');
  await tap('Share summary');
  expect(share.mock.lastCall[0].message).toMatch(
    /^Don't buy here.*“Gift cards only”.*“Sold by QZWVKT”.*not a guarantee/s,
  );
});

test('Cancel aborts a slow check and reads the quota again', async () => {
  const app = await launch();
  await checkLink('delayed');
  await pass(11_000);
  expect(screen.getByText(/Slower than usual/)).toBeTruthy();
  const reads = server.callsTo('GET /me').length;
  await tap('Cancel');
  await pass(20_000);
  expect(app.getPathname()).toBe('/');
  expect(server.state.checks).toEqual([]);
  expect(server.callsTo('GET /me').length).toBeGreaterThan(reads);
});

test('a page that cannot be read says that the free check was not used', async () => {
  await launch();
  await checkLink('fetch_failed');
  expect(await screen.findByText('Your free check was not used.')).toBeTruthy();
  expect(screen.getByText('Known retailer: Example Store')).toBeTruthy();
});

test('with no quota, Check opens the paywall and sends nothing', async () => {
  server.state.me.quota.freeLeft = 0;
  const app = await launch();
  await checkLink('fine');
  expect(app.getPathname()).toBe('/paywall');
  expect(server.callsTo('POST /checks')).toEqual([]);
});

test("the server's 402 opens the paywall too", async () => {
  const app = await launch();
  await checkLink('quota_exhausted');
  expect(app.getPathname()).toBe('/paywall');
});

test.each(['NONE', 'UNKNOWN'])(
  'a phone that wrongly reports the network %s can still check',
  async (type) => {
    device.misreportedNetwork = type;
    await launch();
    await checkLink('fine');
    expect(await screen.findByText('Looks fine to buy')).toBeTruthy();
  },
);

test('the network is found again when the phone never says that it is back', async () => {
  device.connected = false;
  await launch();
  device.connected = true;
  await pass(6000);
  expect(screen.getByRole('button', { name: 'Check' })).toBeEnabled();
});

test('Check pressed twice quickly is one check, whose verdict is shown', async () => {
  await launch();
  fireEvent.changeText(linkField(), 'https://stand-in.example/fine');
  const check = screen.getByRole('button', { name: 'Check' });
  fireEvent.press(check);
  fireEvent.press(check);
  expect(await screen.findByText('Looks fine to buy')).toBeTruthy();
  expect(server.state.checks).toHaveLength(1);
});

test('Paste takes a link that iOS holds as a URL alone', async () => {
  device.clipboard.url = 'https://shop.example/lamp';
  await launch();
  await tap('Paste');
  if (Platform.OS === 'ios') expect(linkField()).toHaveDisplayValue('https://shop.example/lamp');
  else expect(screen.getByText(/Nothing to paste/)).toBeTruthy();
});

test.each([
  [{ code: 'fetch_failed', reason: 'closed' }, /closed or down for maintenance/],
  [{ code: 'fetch_failed', reason: 'from_a_later_server' }, /^We couldn't read this page/],
  [{ code: 'from_a_later_server' }, /^Something went wrong on our side/],
])('the failure %j is put into words', async (body, words) => {
  refuse('POST /checks', 422, body);
  await launch();
  await checkLink('fine');
  expect(screen.getByText(words)).toBeTruthy();
});
