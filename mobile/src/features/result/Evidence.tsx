import type { EvidenceBox, Flag } from '@contract';
import { useState } from 'react';
import { View } from 'react-native';
import type { Pictures } from '@/api';
import { Icon, Text, Touchable } from '@/ui';
import { MIN_HEIGHT } from './framing';
import { MarkedPicture } from './MarkedPicture';
import { openPictures, placeOf } from './marks';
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

export function Evidence({ flag, pictures }: { flag: Flag; pictures: Pictures }) {
  const t = useText();
  const place = placeOf(flag, pictures);
  const quote = (
    <Text selectable={!place} className="flex-1">
      <Text className="bg-marker-tint">“{flag.evidenceText}”</Text>
    </Text>
  );
  if (!place) return <View className="flex-row rounded-md bg-inset p-3">{quote}</View>;

  return (
    <Touchable
      aria-label={`“${flag.evidenceText}” ${t('wholeScreenshot')}`}
      onPress={() => openPictures(flag.checkId, place.mark)}
      className="overflow-hidden rounded-md bg-inset"
    >
      <FittedPicture uri={place.uri} mark={place.mark.box} />
      <View className="flex-row items-center gap-3 p-3">
        {quote}
        <Icon name="expand-outline" color="action-ink" />
      </View>
    </Touchable>
  );
}
