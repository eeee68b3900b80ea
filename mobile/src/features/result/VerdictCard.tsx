import type { Check } from '@contract';
import { View } from 'react-native';
import { RetailerChip, summaryIn, useVerdictText, verdictLooks } from '@/features/verdict';
import { useLanguage } from '@/i18n';
import { tones } from '@/theme';
import { Disc, Text, useAnnouncement } from '@/ui';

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
      {check.knownRetailer && <RetailerChip name={check.knownRetailer} />}
    </View>
  );
}
