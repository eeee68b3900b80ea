import { Notice } from '@/ui';
import type { Outcome } from './billing';
import { useOutcomeText } from './strings';

export function OutcomeNotice({ outcome }: { outcome: Outcome }) {
  const t = useOutcomeText();
  if (outcome === 'subscribed') return null;
  if (outcome === 'refused' || outcome === 'store_unreachable')
    return <Notice tone="red" message={t(outcome)} />;
  return <Notice tone="action" icon="information-circle" message={t(outcome)} />;
}
