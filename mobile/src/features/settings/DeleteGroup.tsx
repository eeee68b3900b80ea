import { useState } from 'react';
import { View } from 'react-native';
import { useDeleteHistory, useMe, useUnconfirmedPurchase } from '@/api';
import { deleteAccount } from '@/auth';
import { ManageButton } from '@/features/billing';
import { clearDraft } from '@/features/check';
import { ConfirmSheet, Notice, Row, RowGroup, showToast } from '@/ui';
import { useText } from './strings';

export function DeleteGroup() {
  const t = useText();
  const deleteHistory = useDeleteHistory();
  const status = useMe().data?.entitlement.status;
  const billed = useUnconfirmedPurchase() || status === 'active' || status === 'past_due';
  const [asking, setAsking] = useState<'history' | 'account' | null>(null);
  const close = () => setAsking(null);

  const removeHistory = async () => {
    await deleteHistory.mutateAsync();
    showToast(t('historyDeleted'));
  };
  const removeAccount = async () => {
    await deleteAccount();
    clearDraft();
    showToast(t('accountDeleted'));
  };

  return (
    <View>
      <RowGroup>
        <Row
          icon="trash-outline"
          destructive
          label={t('deleteHistory')}
          onPress={() => setAsking('history')}
        />
        <Row
          icon="person-remove-outline"
          destructive
          label={t('deleteAccount')}
          onPress={() => setAsking('account')}
        />
      </RowGroup>
      <ConfirmSheet
        open={asking === 'history'}
        title={t('deleteHistory')}
        message={t('deleteHistoryWarning')}
        confirmLabel={t('deleteHistory')}
        onConfirm={removeHistory}
        onClose={close}
      />
      <ConfirmSheet
        open={asking === 'account'}
        title={t('deleteAccount')}
        message={t('deleteAccountWarning')}
        confirmLabel={t('deleteAccount')}
        onConfirm={removeAccount}
        onClose={close}
      >
        {billed && (
          <>
            <Notice tone="amber" message={t('subscriptionGoesOn')} />
            <ManageButton kind="secondary" />
          </>
        )}
      </ConfirmSheet>
    </View>
  );
}
