import { FlagCategory } from '@contract';
import { View } from 'react-native';
import { categoryIcons, useVerdictText } from '@/features/verdict';
import { Card, Icon, Text } from '@/ui';
import { useText } from './strings';

/** With no flags to show, says what would have raised one. */
export function LookedFor() {
  const t = useText();
  const verdictText = useVerdictText();
  return (
    <Card className="gap-3 p-4">
      <Text variant="heading" level={2}>
        {t('lookedFor')}
      </Text>
      {FlagCategory.options.map((category) => (
        <View key={category} className="flex-row gap-3">
          <Icon name={categoryIcons[category]} />
          <Text variant="small" color="muted" className="flex-1">
            {verdictText(category)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
