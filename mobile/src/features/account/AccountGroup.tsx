import { router } from 'expo-router';
import { useState } from 'react';
import { useMe, useSessionEnded } from '@/api';
import { signOut } from '@/auth';
import { clearDraft } from '@/features/check';
import { ConfirmSheet, Row, RowGroup, showToast } from '@/ui';
import { useText } from './strings';

export function AccountGroup() {
  const t = useText();
  const ended = useSessionEnded();
  const email = useMe().data?.user.email;
  const [confirming, setConfirming] = useState(false);

  const leave = async () => {
    await signOut();
    clearDraft();
    showToast(t('signedOut'));
  };

  return (
    <>
      {email && !ended ? (
        <RowGroup title={t('account')}>
          <Row icon="person-circle-outline" label={t('signedIn')} detail={email} />
          <Row icon="log-out-outline" label={t('signOut')} onPress={() => setConfirming(true)} />
        </RowGroup>
      ) : (
        <RowGroup title={t('account')} caption={t(ended ? 'ended' : 'reinstallWarning')}>
          <Row
            icon="person-circle-outline"
            label={t('createOrSignIn')}
            detail={t(ended ? 'endedTitle' : 'notSignedIn')}
            onPress={() => router.navigate('/sign-in')}
          />
        </RowGroup>
      )}
      <ConfirmSheet
        open={confirming}
        title={t('signOutTitle')}
        message={t('signOutWarning')}
        confirmLabel={t('signOut')}
        onConfirm={leave}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
