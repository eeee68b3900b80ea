import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { Redirect } from 'expo-router';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Failure } from '@/api';
import { cropPicture, SCREEN_RATIO, sendableHeight, type FullPicture } from '@/features/picture';
import { useFailureText } from '@/i18n';
import { Button, Column, IconButton, Notice, Text, TopBar } from '@/ui';
import { useCropRequest, type CropRequest } from './crop';
import { useText } from './strings';

export function CropScreen() {
  const request = useCropRequest();
  return request ? <Cropper {...request} /> : <Redirect href="/" />;
}

/** Leaves room for the buttons and the overview on either side. */
const MAX_WIDTH_SHARE = 0.62;
const BORDER = 3;
const OVERVIEW_WIDTH = 44;

/** The capture scrolls behind a window that shows where the kept stretch starts. */
function Cropper({ capture, onCropped }: CropRequest) {
  const t = useText();
  const failureText = useFailureText();
  const [width, setWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  const scroller = useRef<ScrollView>(null);
  const windowHeight = width * SCREEN_RATIO;
  const scale = width / capture.width;
  const spareRows = capture.height - sendableHeight(capture.width);
  const top = Math.max(0, Math.min(spareRows, offset / scale || 0));

  const crop = useMutation({
    mutationFn: () => cropPicture(capture, top),
    onSuccess: (kept) => onCropped(kept),
  });
  const move = (windows: number) => scroller.current?.scrollTo({ y: offset + windows * windowHeight });

  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingBottom: useSafeAreaInsets().bottom }}>
      <TopBar title={t('crop')} />
      <Column className="flex-1 gap-3 pb-4">
        <Text variant="small" color="muted" className="text-center">
          {t('cropHelp')}
        </Text>
        <View
          className="min-h-0 flex-1 flex-row items-center justify-center gap-3"
          onLayout={({ nativeEvent: { layout } }) =>
            setWidth(
              Math.floor(
                Math.min((layout.height - 2 * BORDER) / SCREEN_RATIO, layout.width * MAX_WIDTH_SHARE),
              ),
            )
          }
        >
          <View className="gap-3">
            <IconButton label={t('moveUp')} icon="arrow-up" className="bg-card" onPress={() => move(-0.5)} />
            <IconButton
              label={t('moveDown')}
              icon="arrow-down"
              className="bg-card"
              onPress={() => move(0.5)}
            />
          </View>
          <View className="overflow-hidden rounded-sm border-action" style={{ borderWidth: BORDER }}>
            <ScrollView
              ref={scroller}
              tabIndex={0}
              style={{ width, height: windowHeight, flexGrow: 0 }}
              scrollEventThrottle={16}
              onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y)}
            >
              <View className="overflow-hidden" style={{ height: spareRows * scale + windowHeight }}>
                <Image
                  source={capture.uri}
                  accessibilityLabel={t('yourScreenshot')}
                  cachePolicy="none"
                  style={{ width, height: capture.height * scale }}
                />
              </View>
            </ScrollView>
          </View>
          <Overview capture={capture} top={top} height={windowHeight} />
        </View>
        {crop.isError && <Notice tone="red" message={failureText(new Failure('invalid_image'))} />}
        <Button label={t('useThisPart')} busy={crop.isPending} onPress={crop.mutate} />
      </Column>
    </View>
  );
}

/** The whole capture, with what will be left out dimmed. */
function Overview({ capture, top, height }: { capture: FullPicture; top: number; height: number }) {
  const scale = height / capture.height;
  return (
    <View aria-hidden className="overflow-hidden rounded-xs" style={{ width: OVERVIEW_WIDTH, height }}>
      <Image
        source={capture.uri}
        accessibilityLabel=""
        contentFit="fill"
        cachePolicy="none"
        style={{ flex: 1 }}
      />
      <View className="absolute inset-0">
        <View className="bg-scrim opacity-60" style={{ height: top * scale }} />
        <View
          className="border-action"
          style={{ height: sendableHeight(capture.width) * scale, borderWidth: BORDER }}
        />
        <View className="flex-1 bg-scrim opacity-60" />
      </View>
    </View>
  );
}
