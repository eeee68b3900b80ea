import { Image } from 'expo-image';
import { View } from 'react-native';
import type { PictureFile } from '@/api';
import { useText } from './strings';

/** The parts of a long capture stand side by side. */
export function PicturePreview({ parts, height }: { parts: PictureFile[]; height: number }) {
  return (
    <View
      role="img"
      accessible
      aria-label={useText()('yourScreenshot')}
      className="flex-row justify-center gap-1 rounded-md bg-inset p-3"
    >
      {parts.map(({ uri }) => (
        <Image
          key={uri}
          source={uri}
          accessibilityLabel=""
          contentFit="contain"
          cachePolicy="none"
          style={{ height, flex: 1, maxWidth: parts.length > 1 ? height / 2 : undefined }}
        />
      ))}
    </View>
  );
}
