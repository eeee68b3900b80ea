import { useMutation, useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { useCommonText, useFailureText } from '@/i18n';
import { useOnline } from '@/lib/connection';
import { Button, Notice, Skeleton } from '@/ui';
import { billing, storeClient } from './billing';
import { ManageButton } from './ManageButton';
import { OutcomeNotice } from './OutcomeNotice';
import { PlanCard } from './PlanCard';
import { useStatusText, useText } from './strings';
import { TestSheet } from './TestSheet';

/** The plan and the ways to get it. A failing payment is to be fixed, not bought a second time. */
export function Offer({ paymentFailing }: { paymentFailing: boolean }) {
  const t = useText();
  const statusText = useStatusText();
  const common = useCommonText();
  const failureText = useFailureText();
  const online = useOnline();
  const plan = useQuery({ queryKey: ['plan'], queryFn: () => billing.getPlan(), networkMode: 'always' });
  const action = useMutation({ mutationFn: (name: 'purchase' | 'restore') => billing[name]() });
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
        {action.error && <Notice tone="red" message={failureText(action.error)} />}
        {paymentFailing ? (
          <ManageButton />
        ) : (
          plan.data && (
            <Button
              label={t('subscribe')}
              {...stateOf('purchase')}
              onPress={() => action.mutate('purchase')}
            />
          )
        )}
        <Button
          kind="plain"
          label={t('restore')}
          {...stateOf('restore')}
          onPress={() => action.mutate('restore')}
        />
      </View>
      {plan.data && storeClient.store === 'test' && <TestSheet plan={plan.data} />}
    </>
  );
}
