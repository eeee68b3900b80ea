import { isSubscribed } from '@contract';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { View } from 'react-native';
import { freeChecksLeft, useMe } from '@/api';
import { legalUrl } from '@/config';
import { resumeWaitingCheck } from '@/features/check';
import { useCommonText, useDateText, useLanguage } from '@/i18n';
import { openLink } from '@/lib/openLink';
import { Button, CentredMessage, goBack, Page, showToast, Text, TopBar, Touchable } from '@/ui';
import { Offer } from './Offer';
import { useStatusText, useText } from './strings';

const moveOn = () => resumeWaitingCheck() || goBack();

export function PaywallScreen() {
  const t = useText();
  const statusText = useStatusText();
  const common = useCommonText();
  const language = useLanguage();
  const dateText = useDateText();
  const me = useMe().data;
  const now = new Date();
  const subscribed = me !== undefined && isSubscribed(me.entitlement, now);
  useWhenSubscribing(subscribed);

  const top = <TopBar title={statusText('subscription')} onClose={goBack} />;
  if (subscribed) {
    return (
      <Page top={top}>
        <CentredMessage icon="checkmark" title={common('subscribed')}>
          <Button label={t('continue')} onPress={moveOn} />
        </CentredMessage>
      </Page>
    );
  }
  return (
    <Page top={top}>
      <View className="gap-2">
        <Text variant="title" level={2}>
          {t('headline')}
          {'\n'}
          <Text variant="title" color="action">
            {t('headlineAccent')}
          </Text>
        </Text>
        {me && (
          <Text variant="small" color="muted">
            {t(freeChecksLeft(me, now) > 0 ? 'freeStillThere' : 'freeUsed', {
              date: dateText(me.quota.resetsAt, 'moment'),
            })}
          </Text>
        )}
      </View>
      <Offer paymentFailing={me?.entitlement.status === 'past_due'} />
      <View className="-mt-5 flex-row flex-wrap justify-center gap-x-4">
        {(['terms', 'privacy'] as const).map((page) => (
          <Touchable
            key={page}
            role="link"
            className="min-h-touch justify-center"
            onPress={() => openLink(legalUrl(page, language))}
          >
            <Text variant="caption" color="muted" className="underline">
              {common(page)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Page>
  );
}

/**
 * Moves on however the subscription arrives, a late approval included. Only on a change, so that a stale
 * "subscribed" cannot bounce a refused check back and forth.
 */
function useWhenSubscribing(subscribed: boolean) {
  const message = useText()('thanks');
  const before = useRef(subscribed);
  useFocusEffect(
    useCallback(() => {
      if (subscribed && !before.current) {
        showToast(message);
        moveOn();
      }
      before.current = subscribed;
    }, [subscribed, message]),
  );
}
