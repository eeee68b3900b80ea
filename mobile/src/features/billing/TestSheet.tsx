import { useEffect } from 'react';
import { View } from 'react-native';
import { useCommonText } from '@/i18n';
import { Button, Notice, Sheet, Text } from '@/ui';
import type { Plan } from './plan';
import { Price } from './PlanCard';
import { useText } from './strings';
import { closeTestSheet, useTestSheet } from './testStore';

const cancel = () => closeTestSheet('cancelled');
const SIDE_BY_SIDE = { flexGrow: 1 };

/** Plays the store's payment sheet for the test store. */
export function TestSheet({ plan }: { plan: Plan }) {
  const t = useText();
  const common = useCommonText();
  const open = useTestSheet(({ answer }) => answer !== null);
  useEffect(() => cancel, []);

  return (
    <Sheet open={open} title={t('testTitle')} onClose={cancel}>
      <Notice tone="action" icon="flask-outline" message={t('testExplained')} />
      <View className="gap-1">
        <Text variant="strong">{plan.name}</Text>
        <Price plan={plan} />
      </View>
      <View className="gap-2">
        <Button label={t('testPay')} onPress={() => closeTestSheet('pay')} />
        <Button kind="plain" label={common('cancel')} onPress={cancel} />
      </View>
      <View className="gap-2">
        <Text variant="caption" color="muted">
          {t('testOthers')}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          {(['refuse', 'pending'] as const).map((choice) => (
            <Button
              key={choice}
              kind="secondary"
              compact
              style={SIDE_BY_SIDE}
              label={t(`test.${choice}`)}
              onPress={() => closeTestSheet(choice)}
            />
          ))}
        </View>
      </View>
    </Sheet>
  );
}
