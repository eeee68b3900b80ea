import { View } from 'react-native';
import type { Check } from '@/api';
import { RetailerChip, summaryIn, useVerdictText, verdictLooks } from '@/features/verdict';
import { useLanguage } from '@/i18n';
import { tones } from '@/theme';
import { Disc, Icon, Text, useAnnouncement } from '@/ui';
import { useText } from './strings';

export function VerdictCard({ check }: { check: Check }) {
  const verdict = useVerdictText()(check.verdict);
  const summary = summaryIn(useLanguage(), check);
  const { tone, icon } = verdictLooks[check.verdict];
  useAnnouncement(`${verdict}. ${summary}`);

  return (
    <View className={`gap-4 rounded-xl p-5 ${tones[tone].tint}`}>
      <Disc icon={icon} tone={tone} solid large />
      <View role="alert" className="gap-2">
        <Text variant="display" level={2} color={tones[tone].ink}>
          {verdict}
        </Text>
        <Text>{summary}</Text>
      </View>
      {check.knownRetailer && <RetailerChip name={check.knownRetailer} isMarketplace={check.isMarketplace} />}
      {check.verdict === 'fine' && !check.knownRetailer && <UnknownSeller source={check.sourceType} />}
    </View>
  );
}

/** A careful fake shows no warning sign, so a green verdict must not read as a reference. */
function UnknownSeller({ source }: { source: Check['sourceType'] }) {
  const t = useText();
  return (
    <View className="flex-row gap-2 rounded-md bg-card px-3 py-2">
      <View className="h-5 justify-center">
        <Icon name="card" size={16} color="action-ink" />
      </View>
      <View className="flex-1">
        <Text variant="label">{t(`unknownSeller.${source}`)}</Text>
        <Text variant="small" color="muted">
          {t('payProtected')}
        </Text>
      </View>
    </View>
  );
}
