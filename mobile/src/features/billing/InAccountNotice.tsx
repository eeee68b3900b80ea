import { router } from 'expo-router';
import { useState } from 'react';
import { useCommonText } from '@/i18n';
import { Button, ConfirmSheet, Notice } from '@/ui';
import { useText } from './strings';

/** Restore found the subscription in an e-mail account. Signing in loses nothing, so it comes first. */
export function InAccountNotice({ message, onMove }: { message: string; onMove: () => void }) {
  const t = useText();
  const common = useCommonText();
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <Notice tone="action" icon="person-circle" message={message}>
        <Button compact label={common('signIn')} onPress={() => router.navigate('/sign-in')} />
        <Button kind="plain" compact label={t('moveInstead')} onPress={() => setConfirming(true)} />
      </Notice>
      <ConfirmSheet
        open={confirming}
        title={t('moveTitle')}
        message={t('moveWarning')}
        confirmLabel={t('move')}
        onConfirm={async () => onMove()}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
