import { FAIR_USE_CHECKS, FAIR_USE_DAYS } from '@contract';
import { toFailure } from '@/api/failure';
import { useDateText } from './dates';
import { defineStrings } from './defineStrings';
import reasons from './failureReasons.json';
import codes from './failures.json';

const useText = defineStrings('failures', { ...codes, ...reasons });

/** Turns anything thrown into a sentence that says what happened and what to do. */
export function useFailureText() {
  const t = useText();
  const dateText = useDateText();
  return (error: unknown): string => {
    const { code, details } = toFailure(error);
    const { reason } = details;
    const cause = t(reason && reason !== 'no_link' ? `reason.${reason}` : code, {
      checks: FAIR_USE_CHECKS,
      days: FAIR_USE_DAYS,
    });
    if (details.resetsAt) return `${cause} ${t('againOn', { date: dateText(details.resetsAt, 'moment') })}`;
    if (code !== 'rate_limited') return cause;
    return `${cause} ${t('againIn', { count: Math.ceil((details.retryAfterSeconds ?? 60) / 60) })}`;
  };
}
