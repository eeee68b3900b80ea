import { bySeverity } from '@contract';
import { useState } from 'react';
import { View } from 'react-native';
import { useDeleteCheck, type Check } from '@/api';
import { summaryIn, useVerdictText } from '@/features/verdict';
import { useCommonText, useLanguage } from '@/i18n';
import { shareText } from '@/lib/shareText';
import { Button, ConfirmSheet, goBack, goHome, showToast } from '@/ui';
import { useText } from './strings';

/** Names the site but leaves out the link, so that a warning does not spread a scam's address. */
function useSharedSummary(check: Check): string {
  const t = useText();
  const verdictText = useVerdictText();
  const flags = [...check.flags]
    .sort(bySeverity)
    .map(
      (flag) =>
        `• ${verdictText(flag.kind ?? flag.category)} (${verdictText(flag.severity)}): “${flag.evidenceText}”`,
    );
  const headline = [verdictText(check.verdict), check.domain].filter(Boolean).join(' · ');
  return [
    `${headline}\n${summaryIn(useLanguage(), check)}`,
    flags.join('\n'),
    `Trust Check: ${t('disclaimer')}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** With `secondary`, the page's main button is elsewhere. */
export function Actions({ check, secondary }: { check: Check; secondary: boolean }) {
  const t = useText();
  const common = useCommonText();
  const summary = useSharedSummary(check);
  const deleteCheck = useDeleteCheck();
  const [confirming, setConfirming] = useState(false);

  const share = () =>
    shareText(summary).then(
      (outcome) => outcome === 'copied' && showToast(t('copied')),
      () => showToast(t('notShared')),
    );
  const remove = async () => {
    await deleteCheck.mutateAsync(check);
    showToast(common('checkDeleted'));
    goBack();
  };

  return (
    <View className="gap-2">
      <Button
        kind={secondary ? 'raised' : 'primary'}
        icon="add"
        label={common('newCheck')}
        onPress={goHome}
      />
      <Button kind="raised" icon="share-outline" label={t('share')} onPress={share} />
      <Button
        kind="plainDanger"
        icon="trash-outline"
        label={common('delete')}
        onPress={() => setConfirming(true)}
      />
      <ConfirmSheet
        open={confirming}
        title={t('deleteTitle')}
        message={t('deleteWarning')}
        confirmLabel={common('delete')}
        onConfirm={remove}
        onClose={() => setConfirming(false)}
      />
    </View>
  );
}
