import { addHours } from 'date-fns/addHours';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

const dayOf = (time: Date) => time.toISOString().slice(0, 10);

/** The week that `now` falls in, from Monday 00:00 UTC to the next. */
export function quotaWeek(now: Date): { weekStart: string; resetsAt: Date } {
  const daysSinceMonday = (now.getUTCDay() + 6) % 7;
  // Whole hours, because adding days would follow the device's daylight saving.
  const monday = addHours(fromZonedTime(dayOf(now), 'UTC'), -24 * daysSinceMonday);
  return { weekStart: dayOf(monday), resetsAt: addHours(monday, 7 * 24) };
}
