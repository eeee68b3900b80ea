import { FAIR_USE_CHECKS, FAIR_USE_DAYS, FREE_CHECKS_PER_WEEK } from '@contract';
import { View } from 'react-native';
import { Badge, Card, Icon, Text, type IconName } from '@/ui';
import { storeClient } from './billing';
import type { Plan } from './plan';
import { useText } from './strings';

export function Price({ plan: { price, period } }: { plan: Plan }) {
  const t = useText();
  return (
    <Text color="muted">
      <Text variant="display">{price}</Text> {t(`per.${period.unit}`, { count: period.count })}
    </Text>
  );
}

export function PlanCard({ plan }: { plan: Plan }) {
  const t = useText();
  return (
    <Card className="gap-3 p-4">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="heading" level={2} className="shrink">
            {plan.name}
          </Text>
          {storeClient.store === 'test' && <Badge tone="grey" label={t('testMode')} />}
        </View>
        <Price plan={plan} />
      </View>
      <View className="h-px bg-hairline" />
      <Term
        icon="checkmark-circle-outline"
        text={t('allowance', { checks: FAIR_USE_CHECKS, days: FAIR_USE_DAYS })}
      />
      <Term icon="repeat" text={t(`renews.${storeClient.store}`)} />
      <Term icon="gift-outline" text={t('withoutIt', { count: FREE_CHECKS_PER_WEEK })} />
    </Card>
  );
}

function Term({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} color="action" />
      <Text variant="small" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
