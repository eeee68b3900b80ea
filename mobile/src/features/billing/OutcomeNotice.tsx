import { Notice } from '@/ui';
import type { Outcome } from './billing';
import { useOutcomeText } from './strings';

export function OutcomeNotice({ outcome }: { outcome: Outcome }) {
  const t = useOutcomeText();
  // Both last beyond this tap, and are shown for as long as they hold.
  if (outcome === 'subscribed' || outcome === 'unconfirmed') return null;
  if (outcome === 'refused' || outcome === 'store_unreachable')
    return <Notice tone="red" message={t(outcome)} />;
  return <Notice tone="action" icon="information-circle" message={t(outcome)} />;
}
