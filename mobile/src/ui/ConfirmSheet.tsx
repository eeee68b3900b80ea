import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useCommonText, useFailureText } from '@/i18n';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  open: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet closes when this succeeds, and stays to say why when it fails. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ open, title, message, confirmLabel, onConfirm, onClose, children }: Props) {
  const t = useCommonText();
  const failureText = useFailureText();
  const action = useMutation({ mutationFn: () => onConfirm(), onSuccess: () => onClose() });
  const dismiss = () => {
    // Once it is under way it cannot be called back, so nothing may look as if it did.
    if (action.isPending) return;
    action.reset();
    onClose();
  };
  return (
    <Sheet open={open} title={title} onClose={dismiss}>
      <Text color="muted">{message}</Text>
      {children}
      {action.error && <Notice tone="red" message={failureText(action.error)} />}
      <View className="gap-2">
        <Button kind="danger" label={confirmLabel} busy={action.isPending} onPress={action.mutate} />
        {!action.isPending && <Button kind="plain" label={t('cancel')} onPress={dismiss} />}
      </View>
    </Sheet>
  );
}
