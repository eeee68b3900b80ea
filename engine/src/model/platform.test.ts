import { expect, test } from 'vitest';
import { refuseIntelMac } from './platform.ts';

test('only an Intel Mac is refused, in one line', () => {
  expect(() => refuseIntelMac({ platform: 'darwin', arch: 'x64' })).toThrow(/^.*Intel Macs.*$/);
  expect(() => refuseIntelMac({ platform: 'darwin', arch: 'arm64' })).not.toThrow();
  expect(() => refuseIntelMac({ platform: 'linux', arch: 'x64' })).not.toThrow();
});
