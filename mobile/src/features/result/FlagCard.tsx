import type { Flag } from '@contract';
import { View } from 'react-native';
import { categoryIcons, severityTones, useVerdictText } from '@/features/verdict';
import { tones } from '@/theme';
import { Card, Disc, Icon, Text } from '@/ui';
import { Evidence } from './Evidence';

export function FlagCard({ flag, screenshot }: { flag: Flag; screenshot: string | null }) {
  const t = useVerdictText();
  const tone = severityTones[flag.severity];
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <Disc icon={categoryIcons[flag.category]} tone={tone} />
        <View className="flex-1">
          <Text variant="heading" level={3}>
            {t(flag.category)}
          </Text>
          <Text variant="badge" color={tones[tone].ink} className="mt-px">
            {t(flag.severity)}
          </Text>
        </View>
      </View>
      <Evidence flag={flag} screenshot={screenshot} />
      <View className="gap-2">
        <Text variant="small" color="muted">
          {t(`why.${flag.category}`)}
        </Text>
        <View className="flex-row gap-2">
          <Icon name="arrow-forward-circle" color="action" />
          <Text variant="label" className="flex-1">
            {t(`do.${flag.category}`)}
          </Text>
        </View>
      </View>
    </Card>
  );
}
