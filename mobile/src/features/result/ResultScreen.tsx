import { View } from 'react-native';
import { useScreenshot, type Check } from '@/api';
import { useCommonText } from '@/i18n';
import { Page, Text, TopBar } from '@/ui';
import { Actions } from './Actions';
import { FlagCard } from './FlagCard';
import { groupFlags } from './groupFlags';
import { LookedFor } from './LookedFor';
import { Notes } from './Notes';
import { useText } from './strings';
import { VerdictCard } from './VerdictCard';
import { WithCheck } from './WithCheck';

export const ResultScreen = () => <WithCheck>{(check) => <Result check={check} />}</WithCheck>;

function Result({ check }: { check: Check }) {
  const t = useText();
  const common = useCommonText();
  const screenshot = useScreenshot(check);
  const { flags } = check;
  const top = <TopBar title={check.domain ?? common('screenshot')} />;
  if (screenshot === undefined) return <Page top={top} />;

  return (
    <Page top={top}>
      <VerdictCard check={check} />
      {flags.length > 0 && (
        <View className="gap-3">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-1">
            <Text variant="section" level={2}>
              {t('whatWeSaw')}
            </Text>
            <Text variant="small" color="muted">
              {t('flagCount', { count: flags.length })}
            </Text>
          </View>
          {groupFlags(flags).map((group) => (
            <FlagCard key={group[0].id} flags={group} screenshot={screenshot} />
          ))}
        </View>
      )}
      <Notes check={check} hasScreenshot={screenshot !== null} />
      {flags.length === 0 && check.verdict === 'fine' && <LookedFor />}
      <Text variant="caption" color="muted" className="px-1">
        {t('disclaimer')}
      </Text>
      <Actions check={check} />
    </Page>
  );
}
