import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';
import { openLink } from '@/lib/openLink';
import { Button, showToast, Text } from '@/ui';
import { useText } from './strings';

const SIDE_BY_SIDE = { flexGrow: 1 };

export function LinkButtons({ url }: { url: string }) {
  const t = useText();
  const copy = async () =>
    showToast(t((await setStringAsync(url).catch(() => false)) ? 'linkCopied' : 'notCopied'));
  return (
    <View className="m-2 rounded-md bg-inset px-2 pt-3">
      <Text variant="caption" color="muted" numberOfLines={2} className="px-1">
        {url}
      </Text>
      <View className="flex-row flex-wrap">
        <Button
          kind="plain"
          compact
          icon="open-outline"
          label={t('openLink')}
          style={SIDE_BY_SIDE}
          onPress={() => openLink(url)}
        />
        <Button
          kind="plain"
          compact
          icon="copy-outline"
          label={t('copyLink')}
          style={SIDE_BY_SIDE}
          onPress={copy}
        />
      </View>
    </View>
  );
}
