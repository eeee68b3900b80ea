import { Platform, View } from 'react-native';
import { Disc, Text } from '@/ui';
import { useText } from './strings';

const TIPS = [
  { tip: 'evidenceTip', icon: 'reader-outline' },
  { tip: 'anywhereTip', icon: 'storefront-outline' },
  ...(Platform.OS === 'web' ? [] : ([{ tip: 'shareTip', icon: 'share-outline' }] as const)),
] as const;

export function Tips() {
  const t = useText();
  return (
    <View className="gap-3 px-1">
      {TIPS.map(({ tip, icon }) => (
        <View key={tip} className="flex-row items-center gap-3">
          <Disc icon={icon} tone="action" />
          <Text variant="small" color="muted" className="flex-1">
            {t(tip)}
          </Text>
        </View>
      ))}
    </View>
  );
}
