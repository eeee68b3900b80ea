import { View } from 'react-native';
import { Icon, Text } from '@/ui';
import { useVerdictText } from './strings';

export function RetailerChip({ name }: { name: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-2 self-start rounded-lg bg-card px-3 py-2">
      <Icon name="storefront" size={16} color="action-ink" />
      <Text variant="label" color="action-ink" className="shrink">
        {useVerdictText()('knownRetailer', { name })}
      </Text>
    </View>
  );
}
