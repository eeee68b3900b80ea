import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';
import { failedWith, useMe, useUnconfirmedPurchase } from '@/api';
import { useCommonText, useFailureText } from '@/i18n';
import { useOnline } from '@/lib/connection';
import { Button, Notice, Skeleton } from '@/ui';
import { billing, storeClient } from './billing';
import { ConfirmingNotice } from './ConfirmingNotice';
import { InAccountNotice } from './InAccountNotice';
import { ManageButton } from './ManageButton';
import { OutcomeNotice } from './OutcomeNotice';
import { PlanCard } from './PlanCard';
import { useStatusText, useText } from './strings';
import { TestSheet } from './TestSheet';

const ACTIONS = {
  purchase: () => billing.purchase(),
  restore: () => billing.restore(),
  move: () => billing.restore({ confirmMove: true }),
};
const SIDE_BY_SIDE = { flexGrow: 1 };

/** The plan and the ways to get it. A failing payment is to be fixed, not bought a second time. */
export function Offer({ paymentFailing }: { paymentFailing: boolean }) {
  const t = useText();
  const statusText = useStatusText();
  const common = useCommonText();
  const failureText = useFailureText();
  const online = useOnline();
  const unconfirmed = useUnconfirmedPurchase();
  const signedIn = Boolean(useMe().data?.user.email);
  const plan = useQuery({ queryKey: ['plan'], queryFn: () => billing.getPlan(), networkMode: 'always' });
  const action = useMutation({ mutationFn: (name: keyof typeof ACTIONS) => ACTIONS[name]() });
  const inAccount = failedWith(action.error, 'subscription_in_account');
  const alreadyPaid = unconfirmed || inAccount;
  const stateOf = (name: typeof action.variables) => ({
    busy: action.isPending && action.variables === name,
    disabled: !online || (action.isPending && action.variables !== name),
  });

  return (
    <>
      {plan.data && <PlanCard plan={plan.data} />}
      {plan.isPending && <Skeleton heights={[220]} />}
      {plan.isLoadingError && (
        <Notice tone="red" message={t('noPlan')}>
          <Button kind="raised" compact label={common('retry')} onPress={plan.refetch} />
        </Notice>
      )}
      <View className="grow justify-end gap-2">
        {paymentFailing && <Notice tone="amber" message={statusText('pastDue')} />}
        {action.data && <OutcomeNotice outcome={action.data} />}
        {unconfirmed && <ConfirmingNotice />}
        {inAccount && (
          <InAccountNotice message={failureText(action.error)} onMove={() => action.mutate('move')} />
        )}
        {action.error && !inAccount && <Notice tone="red" message={failureText(action.error)} />}
        {paymentFailing ? (
          <ManageButton />
        ) : (
          plan.data &&
          !alreadyPaid && (
            <Button
              label={t('subscribe')}
              {...stateOf('purchase')}
              onPress={() => action.mutate('purchase')}
            />
          )
        )}
        <View className="flex-row flex-wrap gap-2">
          <Button
            kind="plain"
            style={SIDE_BY_SIDE}
            label={t('restore')}
            {...stateOf('restore')}
            onPress={() => action.mutate('restore')}
          />
          {!signedIn && !inAccount && (
            <Button
              kind="plain"
              style={SIDE_BY_SIDE}
              label={common('signIn')}
              onPress={() => router.navigate('/sign-in')}
            />
          )}
        </View>
      </View>
      {plan.data && storeClient.store === 'test' && <TestSheet plan={plan.data} />}
    </>
  );
}
