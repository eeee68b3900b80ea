import { fireEvent, screen } from '@testing-library/react-native';
import { queryClient } from '@/api';
import { cannedCheck } from '@/api/standIn';
import { keyValues } from '@/storage/keyValues';
import { device, launch, pass, refuse, setConnected, tap, withStandIn } from '@/testing/app';
import formatOne from '@/testing/offline-copy-1.json';

const server = withStandIn();
const rows = () => screen.queryAllByRole('button', { name: /stand-in\.example/ });

test("acceptance 11: a screen reader's Delete action leaves two of three checks after an offline restart", async () => {
  server.state.checks = ['fine', 'check_first', 'dont_buy'].map((verdict) => cannedCheck(verdict));
  const app = await launch('/history');
  fireEvent(rows()[1], 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await pass(100);
  expect(server.state.checks.map(({ verdict }) => verdict)).toEqual(['fine', 'dont_buy']);

  app.unmount();
  queryClient.clear();
  device.connected = false;
  await launch('/history');
  expect(rows()).toHaveLength(2);
});

test('History stored in format 1 opens whole and offline, with its screenshot, and again once converted', async () => {
  keyValues.setItem('offline-copy', JSON.stringify(formatOne));
  device.files.set('file:///documents/screenshots/9c1e', {});
  device.connected = false;
  for (let start = 0; start < 2; start++) {
    queryClient.clear();
    const app = await launch('/history');
    await tap(/^lamps\.example, .*Check first, 5 Jan 2026/);
    for (const words of ['“Ends in 00:04:10”', 'Pressure tactic'])
      expect(screen.getByText(words)).toBeTruthy();
    expect(screen.queryByText('Not shown')).toBeNull();
    await tap('Back');
    await tap(/^Screenshot, /);
    expect(screen.getByRole('button', { name: '“Only 1 left” See the whole screenshot' })).toBeTruthy();
    app.unmount();
    expect(JSON.parse(keyValues.getItem('offline-copy'))).toMatchObject({ format: 2, me: formatOne.me });
  }
});

test('History is read again when it is opened, and tells two screenshots of one day apart', async () => {
  await launch('/history');
  await tap('Check', 'tab');
  server.state.checks = ['10:05', '10:40'].map((time) => ({
    ...cannedCheck('not_enough_data', null),
    createdAt: `2026-01-05T${time}:00.000Z`,
  }));
  await tap('History', 'tab');
  const labels = screen
    .getAllByRole('button', { name: /^Screenshot/ })
    .map((row) => row.props.accessibilityLabel);
  expect(new Set(labels).size).toBe(2);
});

test.each([
  ['from a newer release', JSON.stringify({ format: 99, history: 'another shape' })],
  ['that is damaged', '{"format":1,"hist'],
])("a copy %s gives way to the server's", async (_, copy) => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  keyValues.setItem('offline-copy', copy);
  server.state.checks = [cannedCheck('fine')];
  await launch('/history');
  expect(rows()).toHaveLength(1);
});

test('pictures of checks that no longer exist are swept away, but only once the server has said so', async () => {
  server.state.checks = [{ ...cannedCheck('fine', null), idempotencyKey: 'kept' }];
  keyValues.setItem('offline-copy', JSON.stringify(formatOne));
  const [kept, orphan] = ['kept', 'orphan'].map((name) => `file:///documents/screenshots/${name}`);
  device.files.set(kept, {}).set(orphan, {});
  device.connected = false;
  await launch();
  expect([...device.files.keys()]).toEqual([kept, orphan]);
  setConnected(true);
  await pass(100);
  expect([...device.files.keys()]).toEqual([kept]);
});

test('no picture is swept away on the word of a stored copy, which may lack older checks', async () => {
  keyValues.setItem('offline-copy', JSON.stringify(formatOne));
  device.files.set('file:///documents/screenshots/older', {});
  refuse('GET /checks', 503, { code: 'busy' });
  await launch('/history');
  fireEvent(screen.getByRole('button', { name: /^lamps/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await pass(100);
  expect(screen.getByText('Check deleted')).toBeTruthy();
  expect(device.files.size).toBe(1);
});
