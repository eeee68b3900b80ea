import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { Redirect } from 'expo-router';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Failure } from '@/api';
import { CROP_RATIO, cropPicture, type FullPicture } from '@/features/picture';
import { useFailureText } from '@/i18n';
import { Button, Column, goBack, IconButton, Notice, Text, TopBar } from '@/ui';
import { setPicture, useDraft } from './draft';
import { useText } from './strings';

export function CropScreen() {
  const long = useDraft((draft) => draft.picture?.long);
  return long ? <Cropper long={long} /> : <Redirect href="/" />;
}

/** Leaves room for the buttons on either side. */
const MAX_WIDTH_SHARE = 0.62;

/** The capture scrolls behind a window of the crop's shape; what shows is what is kept. */
function Cropper({ long }: { long: FullPicture }) {
  const t = useText();
  const failureText = useFailureText();
  const [width, setWidth] = useState(0);
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const windowHeight = width * CROP_RATIO;
  const fullHeight = (width * long.height) / long.width;

  const crop = useMutation({
    mutationFn: (position: number) => cropPicture(long, position),
    onSuccess(picture) {
      setPicture(picture);
      goBack();
    },
  });
  const move = (windows: number) =>
    scroller.current?.scrollTo({ y: offset.current + windows * windowHeight });

  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingBottom: useSafeAreaInsets().bottom }}>
      <TopBar title={t('crop')} />
      <Column className="flex-1 gap-3 pb-4">
        <Text variant="small" color="muted" className="text-center">
          {t('cropHelp')}
        </Text>
        <View
          className="min-h-0 flex-1 flex-row items-center justify-center gap-2"
          onLayout={({ nativeEvent: { layout } }) =>
            setWidth(Math.floor(Math.min((layout.height - 6) / CROP_RATIO, layout.width * MAX_WIDTH_SHARE)))
          }
        >
          <IconButton label={t('moveUp')} icon="arrow-up" className="bg-card" onPress={() => move(-0.5)} />
          <View className="overflow-hidden rounded-sm border-[3px] border-action">
            <ScrollView
              ref={scroller}
              tabIndex={0}
              style={{ width, height: windowHeight, flexGrow: 0 }}
              scrollEventThrottle={16}
              onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
            >
              <Image
                source={long.uri}
                accessibilityLabel={t('yourScreenshot')}
                cachePolicy="none"
                style={{ width, height: fullHeight }}
              />
            </ScrollView>
          </View>
          <IconButton label={t('moveDown')} icon="arrow-down" className="bg-card" onPress={() => move(0.5)} />
        </View>
        {crop.isError && <Notice tone="red" message={failureText(new Failure('invalid_image'))} />}
        <Button
          label={t('useThisPart')}
          busy={crop.isPending}
          onPress={() => crop.mutate(offset.current / (fullHeight - windowHeight || 1))}
        />
      </Column>
    </View>
  );
}
