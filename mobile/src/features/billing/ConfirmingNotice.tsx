import { useCommonText } from '@/i18n';
import { Notice } from '@/ui';
import { useOutcomeText } from './strings';

export function ConfirmingNotice() {
  const t = useOutcomeText();
  const common = useCommonText();
  return (
    <Notice tone="action" icon="hourglass" title={common('confirmingPurchase')} message={t('unconfirmed')} />
  );
}
