import { FREE_CHECKS_PER_WEEK, isSubscribed, type Entitlement } from '@contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useMe, useUnconfirmedPurchase } from '@/api';
import { useCommonText, useDateText } from '@/i18n';
import { Notice, Row, RowGroup, showToast } from '@/ui';
import { ConfirmingNotice } from './ConfirmingNotice';
import { useManageLink } from './ManageButton';
import { useStatusText } from './strings';

export function SubscriptionGroup() {
  const t = useStatusText();
  const entitlement = useMe().data?.entitlement;
  const manageLink = useManageLink();
  const unconfirmed = useUnconfirmedPurchase();
  if (!entitlement) return null;

  const { status, store, billedTwice } = entitlement;
  const subscribed = isSubscribed(entitlement, new Date());
  const pastDue = status === 'past_due';
  if (unconfirmed && !subscribed) return <ConfirmingNotice />;

  return (
    <View className="gap-2">
      <RowGroup title={t('subscription')} caption={store ? t(`billedBy.${store}`) : undefined}>
        <StatusRow entitlement={entitlement} subscribed={subscribed} />
        {!subscribed && !pastDue && (
          <Row
            icon="card-outline"
            label={t('subscribeOrRestore')}
            onPress={() => router.navigate('/paywall')}
          />
        )}
        {manageLink && <Row icon="card-outline" external {...manageLink} />}
        {store === 'test' && subscribed && (
          <Row icon="card-outline" label={t('manage')} onPress={() => showToast(t('nothingToManage'))} />
        )}
      </RowGroup>
      {pastDue && <Notice tone="amber" message={t('pastDue')} />}
      {billedTwice && <Notice tone="amber" message={t('billedTwice')} />}
    </View>
  );
}

function StatusRow({ entitlement, subscribed }: { entitlement: Entitlement; subscribed: boolean }) {
  const t = useStatusText();
  const common = useCommonText();
  const dateText = useDateText();
  const { status, store, periodEnd } = entitlement;
  const date = periodEnd ? dateText(periodEnd) : '';
  const freePlan = t('freePlan', { count: FREE_CHECKS_PER_WEEK });

  if (status === 'past_due') {
    const detail = subscribed ? t('accessUntil', { date }) : freePlan;
    return <Row icon="alert-circle-outline" label={t('paymentProblem')} detail={detail} />;
  }
  if (!subscribed) return <Row icon="gift-outline" label={t('notSubscribed')} detail={freePlan} />;
  const renews = status === 'active' && store !== 'test';
  const detail = t(renews ? 'renewsOn' : 'endsOn', { date });
  return <Row icon="checkmark-circle-outline" label={common('subscribed')} detail={detail} />;
}
