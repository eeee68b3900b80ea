import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking, Share } from 'react-native';
import { redirectSystemPath } from '../../../app/+native-intent';
import { bringToFront, device, launch, pass, setConnected, tap, withStandIn } from '@/testing/app';

const server = withStandIn();
const linkField = () => screen.getByLabelText('Link to the listing');
const SCREENSHOT = { width: 1170, height: 2532 };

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
  ['library', 'Choose screenshot', /Access to your photos is off/],
  ['camera', 'Take photo', /Access to the camera is off/],
])(
  'acceptance 9: a denied %s is explained, with Open Settings and the link option',
  async (source, button, words) => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockClear();
    device.permissions[source] = false;
    await launch();
    await tap(button);
    expect(screen.getByText(words)).toBeTruthy();
    await tap('Open Settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
    await tap('Use a link instead');
    expect(screen.queryByText(words)).toBeNull();
  },
);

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

test('a picked photo is sent as a form, and only its small copy stays on the phone', async () => {
  device.files.set('file:///cache/photo.heic', { width: 4032, height: 3024 });
  device.picked = { uri: 'file:///cache/photo.heic', mimeType: 'image/heic' };
  await launch();
  await tap('Take photo');
  await tap('Check');
  expect(await screen.findByText('Pressure tactic')).toBeTruthy();

  const [{ headers }] = server.callsTo('POST /checks');
  expect(headers['Content-Type']).toBe('multipart/form-data');
  expect([...device.files]).toEqual([
    [
      `file:///documents/screenshots/${headers['Idempotency-Key']}`,
      expect.objectContaining({ width: 1600, height: 1200 }),
    ],
  ]);
});

describe('a share from another app', () => {
  afterEach(() => expect(server.callsTo('POST /checks')).toEqual([]));

  test('fills in the link from a sentence, on a cold start', async () => {
    device.shared = [{ shareType: 'text', value: 'Look at this lamp https://shop.example/lamp?size=2!' }];
    await launch(redirectSystemPath({ path: 'trustcheck://expo-sharing' }));
    expect(linkField()).toHaveDisplayValue('https://shop.example/lamp?size=2');
    expect(device.shared).toEqual([]);
  });

  test('brings Home to the front, on a warm start', async () => {
    const app = await launch('/settings');
    await tap('What we store');
    device.shared = [
      { shareType: 'image', value: 'content://thumbnail' },
      { shareType: 'url', value: 'https://shop.example/lamp' },
    ];
    await bringToFront();
    expect(app.getPathname()).toBe('/');
    expect(linkField()).toHaveDisplayValue('https://shop.example/lamp');
  });

  test('copies an image before the share is cleared', async () => {
    const app = await launch('/history');
    device.files.set('content://gallery/7', SCREENSHOT);
    device.shared = [{ shareType: 'image', value: 'content://gallery/7', mimeType: 'image/png' }];
    await bringToFront();
    expect(app.getPathname()).toBe('/');
    expect(screen.getByLabelText('Your screenshot')).toBeTruthy();
    expect([...device.files.values()]).toMatchObject([{ width: 739, height: 1600 }]);
  });
});
