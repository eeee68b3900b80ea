import { View } from 'react-native';
import { usePictures, type Check } from '@/api';
import { useCommonText } from '@/i18n';
import { Page, Text, TopBar } from '@/ui';
import { Actions } from './Actions';
import { AddScreenshot, takesMorePictures } from './AddScreenshot';
import { FlagCard } from './FlagCard';
import { groupFlags } from './groupFlags';
import { LookedFor } from './LookedFor';
import { Notes } from './Notes';
import { SeenCard } from './SeenCard';
import { useText } from './strings';
import { VerdictCard } from './VerdictCard';
import { WithCheck } from './WithCheck';

// An added screenshot starts the page again from the top, where the verdict is.
export const ResultScreen = () => (
  <WithCheck>{(check) => <Result key={check.pictureCount} check={check} />}</WithCheck>
);

function Result({ check }: { check: Check }) {
  const t = useText();
  const common = useCommonText();
  const pictures = usePictures(check);
  const { flags, verdict } = check;
  const top = <TopBar title={check.domain ?? common('screenshot')} />;
  if (!pictures) return <Page top={top} />;

  const isOpen = takesMorePictures(check, new Date());
  const needsMore = isOpen && verdict === 'not_enough_data';
  return (
    <Page top={top}>
      <VerdictCard check={check} />
      {needsMore && <AddScreenshot check={check} />}
      {flags.length > 0 && (
        <View className="gap-3">
          <Text variant="section" level={2} className="px-1">
            {t('flagCount', { count: flags.length })}
          </Text>
          {groupFlags(flags).map((group) => (
            <FlagCard key={group[0].id} flags={group} pictures={pictures} />
          ))}
        </View>
      )}
      <SeenCard check={check} pictures={pictures} />
      {isOpen && !needsMore && <AddScreenshot check={check} />}
      <Notes check={check} hasScreenshot={pictures.some(Boolean)} />
      {flags.length === 0 && verdict === 'fine' && <LookedFor />}
      <Text variant="caption" color="muted" className="px-1">
        {t('disclaimer')}
      </Text>
      <Actions check={check} secondary={needsMore} />
    </Page>
  );
}
