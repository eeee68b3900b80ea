import { bySeverity, type Check } from '@contract';
import { View } from 'react-native';
import { useScreenshot } from '@/api';
import { useCommonText } from '@/i18n';
import { Page, Text, TopBar } from '@/ui';
import { Actions } from './Actions';
import { FlagCard } from './FlagCard';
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
  const flags = [...check.flags].sort(bySeverity);

  return (
    <Page top={<TopBar title={check.domain ?? common('screenshot')} />}>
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
          {flags.map((flag) => (
            <FlagCard key={flag.id} flag={flag} screenshot={screenshot} />
          ))}
        </View>
      )}
      {flags.length === 0 && check.verdict === 'fine' && <LookedFor />}
      <Notes check={check} hasScreenshot={screenshot !== null} />
      <Text variant="caption" color="muted" className="px-1">
        {t('disclaimer')}
      </Text>
      <Actions check={check} />
    </Page>
  );
}
