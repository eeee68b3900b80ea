import { screen } from '@testing-library/react-native';
import { redirectSystemPath } from '../../../app/+native-intent';
import { bringToFront, device, launch, tap, withStandIn } from '@/testing/app';

const server = withStandIn();
const linkField = () => screen.getByLabelText('Link to the listing');
const IMAGE = 'file:///shared/picture.png';
const LINK = 'https://shop.example/lamp';

beforeEach(() => device.files.set(IMAGE, { width: 1170, height: 2532 }));
afterEach(() => expect(server.callsTo('POST /checks')).toEqual([]));

test('a share fills in the link from a sentence, on a cold start', async () => {
  device.shared = { text: `Look at this lamp ${LINK}?size=2!` };
  await launch(redirectSystemPath({ path: 'trustcheck://expo-sharing' }));
  expect(linkField()).toHaveDisplayValue(`${LINK}?size=2`);
  expect(device.shared).toBeNull();
});

test.each([{ url: LINK }, { image: IMAGE, url: LINK }, { image: IMAGE, text: `Look at this lamp ${LINK}` }])(
  'a share of %j brings Home to the front with the link',
  async (shared) => {
    const app = await launch('/settings');
    await tap('What we store');
    device.shared = shared;
    await bringToFront();
    expect(app.getPathname()).toBe('/');
    expect(linkField()).toHaveDisplayValue(LINK);
  },
);

test('an image whose caption has no link is copied before the share is cleared', async () => {
  const app = await launch('/history');
  device.shared = { image: IMAGE, text: 'Is this real?' };
  await bringToFront();
  expect(app.getPathname()).toBe('/');
  expect(screen.getByLabelText('Your screenshot')).toBeTruthy();
  expect([...device.files.values()]).toMatchObject([{ width: 739, height: 1600 }]);
});
