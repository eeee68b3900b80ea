import { isSubscribed } from '@contract';
import { View } from 'react-native';
import { freeChecksLeft, useMe, useUnconfirmedPurchase } from '@/api';
import { useCommonText, useDateText } from '@/i18n';
import { Skeleton, Text } from '@/ui';
import { useText } from './strings';

export function QuotaLine() {
  const t = useText();
  const common = useCommonText();
  const dateText = useDateText();
  const { data: me, isLoading } = useMe();
  const unconfirmed = useUnconfirmedPurchase();
  if (!me) return isLoading ? <Skeleton heights={[20]} /> : null;

  const now = new Date();
  const subscribed = isSubscribed(me.entitlement, now);
  const count = freeChecksLeft(me, now);
  return (
    <View>
      <Text variant="label" color="muted" className="text-center">
        {subscribed ? common('subscribed') : t('freeLeft', { count })}
      </Text>
      {!subscribed && (unconfirmed || count === 0) && (
        <Text variant="caption" color="muted" className="text-center">
          {unconfirmed
            ? common('confirmingPurchase')
            : t('nextFree', { date: dateText(me.quota.resetsAt, 'moment') })}
        </Text>
      )}
    </View>
  );
}
