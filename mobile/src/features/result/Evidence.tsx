import type { EvidenceBox, Flag } from '@contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/ui';
import { MIN_HEIGHT } from './framing';
import { MarkedPicture } from './MarkedPicture';
import { useText } from './strings';

/** Fills its parent's width, and holds its place so that the page does not jump under a thumb as it loads. */
export function FittedPicture({ uri, mark }: { uri: string; mark: EvidenceBox | EvidenceBox[] }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      style={{ minHeight: MIN_HEIGHT, pointerEvents: 'none' }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {width > 0 && <MarkedPicture uri={uri} width={width} mark={mark} />}
    </View>
  );
}

export function Evidence({ flag, screenshot }: { flag: Flag; screenshot: string | null }) {
  const t = useText();
  const quote = (
    <Text selectable={!screenshot} className="flex-1">
      <Text className="bg-marker-tint">“{flag.evidenceText}”</Text>
    </Text>
  );
  if (!screenshot || !flag.evidenceBox)
    return <View className="flex-row rounded-md bg-inset p-3">{quote}</View>;

  return (
    <Touchable
      aria-label={`“${flag.evidenceText}” ${t('wholeScreenshot')}`}
      onPress={() => router.navigate(`/screenshot/${flag.checkId}`)}
      className="overflow-hidden rounded-md bg-inset"
    >
      <FittedPicture uri={screenshot} mark={flag.evidenceBox} />
      <View className="flex-row items-center gap-3 p-3">
        {quote}
        <Icon name="expand-outline" color="action-ink" />
      </View>
    </Touchable>
  );
}
