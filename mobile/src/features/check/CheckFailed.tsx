import { isSubscribed } from '@contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMe, type Failure } from '@/api';
import { RetailerChip } from '@/features/verdict';
import { useCommonText, useFailureText } from '@/i18n';
import { Button, goBack, Notice, Text, useAnnouncement } from '@/ui';
import { choosePicture } from './draft';
import { useText } from './strings';

interface Props {
  failure: Failure;
  source: ReactNode;
  adding: boolean;
  onRetry: () => void;
}

function costOf(failure: Failure, adding: boolean, subscribed: boolean) {
  if (adding) return failure.isUnanswered ? 'neverAddedTwice' : 'checkUnchanged';
  if (failure.isUnanswered) return 'neverCountedTwice';
  return subscribed ? 'notCounted' : 'freeNotUsed';
}

export function CheckFailed({ failure, source, adding, onRetry }: Props) {
  const t = useText();
  const common = useCommonText();
  const reason = useFailureText()(failure);
  const me = useMe().data;
  useAnnouncement(reason);

  const unread = failure.code === 'fetch_failed';
  const subscribed = me !== undefined && isSubscribed(me.entitlement, new Date());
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
            {t(adding ? 'notAddedTitle' : unread ? 'unreadTitle' : 'failedTitle')}
          </Text>
          <Text color="muted">{unread ? `${reason} ${t('tryScreenshot')}` : reason}</Text>
        </View>
        {failure.details.knownRetailer && <RetailerChip name={failure.details.knownRetailer} />}
        <Notice tone="action" icon="information-circle" message={t(costOf(failure, adding, subscribed))} />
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
