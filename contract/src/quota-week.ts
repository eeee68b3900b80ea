import { addHours } from 'date-fns/addHours';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

/** The week that `now` falls in, from Monday 00:00 UTC to the next. */
export function quotaWeek(now: Date): { weekStart: string; resetsAt: Date } {
  const [day, isoWeekday] = formatInTimeZone(now, 'UTC', 'yyyy-MM-dd i').split(' ');
  // Whole hours, because adding days would follow the device's daylight saving.
  const monday = addHours(new Date(`${day}T00:00:00Z`), -24 * (Number(isoWeekday) - 1));
  return { weekStart: monday.toISOString().slice(0, 10), resetsAt: addHours(monday, 7 * 24) };
}
