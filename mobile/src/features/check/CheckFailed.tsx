import { isSubscribed } from '@contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMe, type Failure, type FailureCode } from '@/api';
import { RetailerChip } from '@/features/verdict';
import { useCommonText, useFailureText } from '@/i18n';
import { Button, goBack, Notice, Text, useAnnouncement } from '@/ui';
import { choosePicture } from './draft';
import { useText } from './strings';

/** The server never answered, so only it knows whether the check went through. */
const UNANSWERED: FailureCode[] = ['offline', 'no_connection', 'timeout'];

interface Props {
  failure: Failure;
  source: ReactNode;
  onRetry: () => void;
}

export function CheckFailed({ failure, source, onRetry }: Props) {
  const t = useText();
  const common = useCommonText();
  const reason = useFailureText()(failure);
  const me = useMe().data;
  useAnnouncement(reason);

  const unread = failure.code === 'fetch_failed';
  const subscribed = me && isSubscribed(me.entitlement, new Date());
  const cost = UNANSWERED.includes(failure.code)
    ? 'neverCountedTwice'
    : subscribed
      ? 'notCounted'
      : 'freeNotUsed';
  const sendScreenshot = () => {
    goBack();
    void choosePicture('library');
  };

  return (
    <>
      <View className="grow justify-center gap-5">
        {source}
        <View role="alert" className="gap-2">
          <Text variant="title" level={1}>
            {t(unread ? 'unreadTitle' : 'failedTitle')}
          </Text>
          <Text color="muted">{unread ? `${reason} ${t('tryScreenshot')}` : reason}</Text>
        </View>
        {failure.details.knownRetailer && <RetailerChip name={failure.details.knownRetailer} />}
        <Notice tone="action" icon="information-circle" message={t(cost)} />
      </View>
      <View className="gap-2">
        {unread && <Button icon="image-outline" label={t('pick.library')} onPress={sendScreenshot} />}
        {failure.retryCanHelp && (
          <Button
            kind={unread ? 'raised' : 'primary'}
            icon="refresh"
            label={common('retry')}
            onPress={onRetry}
          />
        )}
        <Button kind="plain" label={common('back')} onPress={goBack} />
      </View>
    </>
  );
}
