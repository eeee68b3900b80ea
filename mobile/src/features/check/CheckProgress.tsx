import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useCommonText } from '@/i18n';
import { tokens } from '@/theme';
import { Button, goBack, Text, useAnnouncement } from '@/ui';
import { useText } from './strings';

const TICK_SECONDS = 0.25;
const USUAL_SECONDS = 10;
const BAR_HEIGHT = 8;

export function CheckProgress({ source, adding }: { source: ReactNode; adding: boolean }) {
  const t = useText();
  const common = useCommonText();
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds((past) => past + TICK_SECONDS), TICK_SECONDS * 1000);
    return () => clearInterval(timer);
  }, []);
  const title = t(adding ? 'readingAddition' : 'reading');
  useAnnouncement(title);

  // The server reports no progress, so the bar follows the usual wait and never fills.
  const progress = 0.95 * (1 - Math.exp((-2.5 * seconds) / USUAL_SECONDS));
  return (
    <>
      <View className="grow justify-center gap-6">
        {source}
        <View className="gap-2">
          <Text variant="title" level={1} className="text-center">
            {title}
          </Text>
          <Text color="muted" aria-live="polite" className="text-center">
            {t(seconds > USUAL_SECONDS ? 'slowerThanUsual' : 'usualWait')}
          </Text>
        </View>
        <View className="px-8" style={{ height: BAR_HEIGHT }}>
          <ProgressBar
            progress={progress}
            aria-label={title}
            style={{ height: BAR_HEIGHT, borderRadius: tokens.radius.full }}
          />
        </View>
      </View>
      <Button kind="raised" label={common('cancel')} onPress={goBack} />
    </>
  );
}
