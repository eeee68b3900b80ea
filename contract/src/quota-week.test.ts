import { afterEach, expect, test, vi } from 'vitest';
import { quotaWeek } from './quota-week.ts';

afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'America/Santiago', 'Europe/Berlin', 'Pacific/Kiritimati'])(
  'the week turns at Monday 00:00 UTC on a device in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(quotaWeek(new Date('2027-03-28T23:59:59.999Z'))).toEqual({
      weekStart: '2027-03-22',
      resetsAt: new Date('2027-03-29T00:00:00Z'),
    });
    expect(quotaWeek(new Date('2027-03-29T00:00:00Z')).weekStart).toBe('2027-03-29');
    expect(quotaWeek(new Date('2027-01-01T12:00:00Z')).weekStart).toBe('2026-12-28');
  },
);
