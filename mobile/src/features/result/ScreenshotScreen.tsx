import { View } from 'react-native';
import { useScreenshot, type Check } from '@/api';
import { useCommonText } from '@/i18n';
import { Button, goBack, Page, Text, TopBar } from '@/ui';
import { FittedPicture } from './Evidence';
import { useText } from './strings';
import { WithCheck } from './WithCheck';

export const ScreenshotScreen = () => <WithCheck>{(check) => <WholeScreenshot check={check} />}</WithCheck>;

function WholeScreenshot({ check }: { check: Check }) {
  const t = useText();
  const common = useCommonText();
  const uri = useScreenshot(check);
  return (
    <Page top={<TopBar title={common('screenshot')} />}>
      {uri && (
        <View role="img" accessible aria-label={t('markedScreenshot')} className="overflow-hidden rounded-md">
          <FittedPicture uri={uri} mark={check.flags.flatMap((flag) => flag.evidenceBox ?? [])} />
        </View>
      )}
      <Text variant="caption" color="muted" className="text-center">
        {t('keptOnDevice')}
      </Text>
      <Button kind="raised" label={common('close')} onPress={goBack} />
    </Page>
  );
}
