import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { usePictures, type Check, type Pictures } from '@/api';
import { useCommonText } from '@/i18n';
import { Button, Column, goBack, IconButton, Page, Text, TopBar } from '@/ui';
import { FittedPicture } from './Evidence';
import { markOf } from './marks';
import { useText } from './strings';
import { WithCheck } from './WithCheck';

export const ScreenshotScreen = () => <WithCheck>{(check) => <Screenshots check={check} />}</WithCheck>;

function Screenshots({ check }: { check: Check }) {
  const pictures = usePictures(check);
  return pictures ? <Viewer check={check} pictures={pictures} /> : <Page />;
}

/** One picture at a time, with its flags highlighted. It opens at the mark that the address names. */
function Viewer({ check, pictures }: { check: Check; pictures: Pictures }) {
  const t = useText();
  const common = useCommonText();
  const { at } = useLocalSearchParams<{ at?: string }>();
  const marks = [...check.flags, ...check.seen.filter(({ kind }) => kind === at)].flatMap(
    (cited) => markOf(cited) ?? [],
  );
  const target = marks.find(({ name }) => name === at);
  const held = pictures.flatMap((uri, picture) => (uri ? [{ uri, picture }] : []));
  const [index, setIndex] = useState(
    Math.max(
      0,
      held.findIndex(({ picture }) => picture === target?.picture),
    ),
  );
  const shown = held[index];

  const scroller = useRef<ScrollView>(null);
  const windowHeight = useWindowDimensions().height;
  const pictureHeight = useRef(0);
  const measure = ({ nativeEvent }: LayoutChangeEvent) => {
    pictureHeight.current = nativeEvent.layout.height;
    scrollToTarget();
  };
  // Also as the content grows, since a scroll past its end so far is cut short.
  function scrollToTarget() {
    const share = target && target.picture === shown?.picture ? target.box.y + target.box.h / 2 : 0;
    scroller.current?.scrollTo({
      y: Math.max(0, share * pictureHeight.current - windowHeight / 3),
      animated: false,
    });
  }

  const top = (
    <>
      <TopBar title={common('screenshot')} />
      {held.length > 1 && <Pager index={index} count={held.length} onChange={setIndex} />}
    </>
  );
  return (
    <Page top={top} ref={scroller} onContentSizeChange={scrollToTarget}>
      {shown && (
        <View
          key={index}
          role="img"
          accessible
          aria-label={t('markedScreenshot')}
          className="overflow-hidden rounded-md"
          onLayout={measure}
        >
          <FittedPicture
            uri={shown.uri}
            mark={marks.filter(({ picture }) => picture === shown.picture).map(({ box }) => box)}
          />
        </View>
      )}
      <Text variant="caption" color="muted" className="text-center">
        {t('noCopyOnServer')}
      </Text>
      <Button kind="raised" label={common('close')} onPress={goBack} />
    </Page>
  );
}

function Pager({
  index,
  count,
  onChange,
}: {
  index: number;
  count: number;
  onChange: (index: number) => void;
}) {
  const t = useText();
  const turn = (by: number) => onChange((index + by + count) % count);
  return (
    <Column className="flex-row items-center justify-center gap-3 pb-1">
      <IconButton label={t('previousPicture')} icon="arrow-back" onPress={() => turn(-1)} />
      <Text variant="label" aria-live="polite">
        {t('pictureOf', { number: index + 1, total: count })}
      </Text>
      <IconButton label={t('nextPicture')} icon="arrow-forward" onPress={() => turn(1)} />
    </Column>
  );
}
