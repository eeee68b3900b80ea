import { View } from 'react-native';
import type { Pictures } from '@/api';
import { categoryIcons, severityTones, useVerdictText } from '@/features/verdict';
import { tones } from '@/theme';
import { Card, Disc, Icon, Text } from '@/ui';
import { Evidence } from './Evidence';
import type { FlagGroup } from './groupFlags';

export function FlagCard({ flags, pictures }: { flags: FlagGroup; pictures: Pictures }) {
  const t = useVerdictText();
  const [{ category, kind, severity }] = flags;
  const subject = kind ?? category;
  const tone = severityTones[severity];
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <Disc icon={categoryIcons[category]} tone={tone} />
        <View className="flex-1">
          <Text variant="heading" level={3}>
            {t(subject)}
          </Text>
          <View className="mt-px flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="badge" color={tones[tone].ink}>
              {t(severity)}
            </Text>
            {kind && (
              <Text variant="caption" color="muted">
                {t(category)}
              </Text>
            )}
          </View>
        </View>
      </View>
      {flags.map((flag) => (
        <Evidence key={flag.id} flag={flag} pictures={pictures} />
      ))}
      <View className="gap-2">
        <Text variant="small" color="muted">
          {t(`why.${subject}`)}
        </Text>
        <View className="flex-row gap-2">
          <Icon name="arrow-forward-circle" color="action" />
          <Text variant="label" className="flex-1">
            {t(`do.${subject}`)}
          </Text>
        </View>
      </View>
    </Card>
  );
}
