import { View } from 'react-native';
import { Icon, Text } from '@/ui';
import { useVerdictText } from './strings';

export function RetailerChip({ name, isMarketplace }: { name: string; isMarketplace?: boolean }) {
  const t = useVerdictText();
  return (
    <View className="max-w-full flex-row gap-2 self-start rounded-md bg-card px-3 py-2">
      <View className="h-5 justify-center">
        <Icon name="storefront" size={16} color="action-ink" />
      </View>
      <View className="shrink">
        <Text variant="label" color="action-ink">
          {t('knownRetailer', { name })}
        </Text>
        {isMarketplace && (
          <Text variant="small" color="muted">
            {t('marketplace')}
          </Text>
        )}
      </View>
    </View>
  );
}
