import type { ComponentProps } from 'react';
import { useMe } from '@/api';
import { openLink } from '@/lib/openLink';
import { Button } from '@/ui';
import { billing } from './billing';
import { useStatusText } from './strings';

/** The way to the store that bills. Null when none does. */
export function useManageLink() {
  const t = useStatusText();
  const status = useMe().data?.entitlement.status;
  const url = billing.manageUrl();
  if (!url) return null;
  return {
    label: t(status === 'past_due' ? 'fixPayment' : 'manage'),
    onPress: () => openLink(url),
  };
}

export function ManageButton({ kind }: Pick<ComponentProps<typeof Button>, 'kind'>) {
  const link = useManageLink();
  return link && <Button kind={kind} icon="open-outline" {...link} />;
}
