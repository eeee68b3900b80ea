import { openSettings } from 'expo-linking';
import type { PropsWithChildren } from 'react';
import type { PictureSource } from '@/features/picture';
import { Button, Notice } from '@/ui';
import { useText } from './strings';

/** Its children are the ways forward that need no permission. */
export function AccessDenied({ source, children }: PropsWithChildren<{ source: PictureSource }>) {
  const t = useText();
  return (
    <Notice tone="amber" icon="lock-closed" message={t(`denied.${source}`)}>
      <Button kind="raised" compact label={t('openSettings')} onPress={() => void openSettings()} />
      {children}
    </Notice>
  );
}
