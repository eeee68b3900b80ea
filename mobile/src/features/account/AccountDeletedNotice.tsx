import { useEffect } from 'react';
import { useAccountWasDeleted } from '@/api';
import { clearDraft } from '@/features/check';
import { useCommonText } from '@/i18n';
import { Button, Column, Notice } from '@/ui';
import { useText } from './strings';

const dismiss = () => useAccountWasDeleted.setState(false);

/** Above whichever screen is open, since any call may be the one that finds out. */
export function AccountDeletedNotice() {
  const t = useText();
  const common = useCommonText();
  const deleted = useAccountWasDeleted();
  useEffect(() => {
    if (deleted) clearDraft();
  }, [deleted]);
  if (!deleted) return null;

  return (
    <Column className="pt-2">
      <Notice tone="amber" title={t('deletedTitle')} message={t('deleted')}>
        <Button kind="raised" compact label={common('close')} onPress={dismiss} />
      </Notice>
    </Column>
  );
}
