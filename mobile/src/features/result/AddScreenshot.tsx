import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import type { Check } from '@/api';
import { AccessDenied, addScreenshot } from '@/features/check';
import { useDateText, useFailureText } from '@/i18n';
import { useOnline } from '@/lib/connection';
import { Button, Card, Notice, Text } from '@/ui';
import { useText } from './strings';

export const takesMorePictures = ({ openUntil }: Check, now: Date) =>
  openUntil !== null && now < new Date(openUntil);

/** The part of the listing that is most likely to change this verdict. */
function mostHelpful({ verdict, isMarketplace, notSeen, seen, sourceType }: Check) {
  if (verdict === 'not_enough_data') return 'offer';
  if (isMarketplace) return 'messages';
  // A screenshot may be of a post or a chat, which has no checkout.
  if (notSeen.includes('checkout')) return sourceType === 'link' ? 'checkout' : 'payment';
  const hasCompany = seen.some(({ kind }) => kind === 'company');
  return notSeen.includes('company_details') && !hasCompany ? 'footer' : 'messages';
}

export function AddScreenshot({ check }: { check: Check }) {
  const t = useText();
  const dateText = useDateText();
  const failureText = useFailureText();
  const online = useOnline();
  const add = useMutation({ mutationFn: () => addScreenshot(check) });
  const isMain = check.verdict === 'not_enough_data';

  return (
    <Card className="gap-3 p-4">
      <View className="gap-1">
        <Text variant="heading" level={2}>
          {t(isMain ? 'showMore' : 'showRest')}
        </Text>
        <Text variant="small" color="muted">
          {t(`helps.${mostHelpful(check)}`)}
        </Text>
      </View>
      {add.error && <Notice tone="red" message={failureText(add.error)} />}
      {add.data === 'denied' && <AccessDenied source="library" />}
      <Button
        kind={isMain ? 'primary' : 'secondary'}
        icon="images-outline"
        label={t('addScreenshot')}
        disabled={!online}
        busy={add.isPending}
        onPress={add.mutate}
      />
      {check.openUntil && (
        <Text variant="caption" color="muted" className="text-center">
          {t('freeUntil', { time: dateText(check.openUntil, 'time') })}
        </Text>
      )}
    </Card>
  );
}
