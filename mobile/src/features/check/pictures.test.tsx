import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { device, launch, tap, withStandIn } from '@/testing/app';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));

const server = withStandIn();

function picture(width, height) {
  device.files.set('file:///cache/picked', { width, height });
  return { uri: 'file:///cache/picked', mimeType: 'image/png' };
}

test.each([
  ['library', 'Choose screenshot', /Access to your photos is off/],
  ['camera', 'Take photo', /Access to the camera is off/],
])(
  'acceptance 9: a denied %s is explained, with Open Settings and the link option',
  async (source, button, words) => {
    const openSettings = Linking.openSettings.mockClear();
    device.permissions[source] = 'denied';
    await launch();
    await tap(button);
    expect(screen.getByText(words)).toBeTruthy();
    await tap('Open Settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
    await tap('Use a link instead');
    expect(screen.queryByText(words)).toBeNull();
  },
);

test('choosing a screenshot never asks for the photo library', async () => {
  device.picked = picture(1170, 2532);
  await launch();
  await tap('Choose screenshot');
  expect(screen.getByLabelText('Your screenshot')).toBeTruthy();
  expect(device.prompts).toEqual([]);
});

test('a photo taken while Android closed the app is on Home at the next start', async () => {
  device.pendingPick = picture(4032, 3024);
  await launch();
  expect(screen.queryAllByLabelText('Your screenshot')).toHaveLength(Platform.OS === 'android' ? 1 : 0);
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
