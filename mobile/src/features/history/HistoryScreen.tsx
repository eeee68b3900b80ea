import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useFocusEffect } from 'expo-router';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Failure, rereadHistory, rereadOlderHistory, useHistory, type Check } from '@/api';
import { useCommonText, useFailureText } from '@/i18n';
import { useOnline } from '@/lib/connection';
import { Button, CentredMessage, Column, Notice, Page, Skeleton, Text, useDockClearance } from '@/ui';
import { HistoryRow } from './HistoryRow';
import { useText } from './strings';
import { useKeptPlace } from './useKeptPlace';

const ROW_HEIGHT = 84;

// The key stops a recycled row from keeping another check's swipe.
const renderRow = ({ item }: { item: Check }) => (
  <Column className="pb-2">
    <HistoryRow key={item.id} check={item} />
  </Column>
);

const rereadWhenOpened = () => void rereadHistory();

export function HistoryScreen() {
  const t = useText();
  const common = useCommonText();
  const failureText = useFailureText();
  const online = useOnline();
  const paddingBottom = useDockClearance();
  const { checks, newest, older } = useHistory();
  const [pulling, setPulling] = useState(false);
  const list = useRef<FlashListRef<Check>>(null);
  const notePlace = useKeptPlace(list);
  useFocusEffect(rereadWhenOpened);

  const title = (
    <Text variant="display" level={1}>
      {common('history')}
    </Text>
  );
  const failure = online ? newest.error : new Failure('offline');

  if (!checks?.length) {
    return (
      <Page underDock>
        {title}
        {checks ? (
          <CentredMessage icon="time-outline" title={t('empty')} message={t('emptyHelp')}>
            <Button label={t('checkListing')} onPress={() => router.navigate('/')} />
          </CentredMessage>
        ) : failure ? (
          <CentredMessage
            icon="cloud-offline-outline"
            tone="grey"
            title={t('notLoaded')}
            message={failureText(failure)}
          >
            <Button label={common('retry')} disabled={!online} onPress={newest.refetch} />
          </CentredMessage>
        ) : (
          <Skeleton heights={[ROW_HEIGHT, ROW_HEIGHT, ROW_HEIGHT]} />
        )}
      </Page>
    );
  }

  const pullToRefresh = () => {
    setPulling(true);
    void rereadHistory()
      .then(rereadOlderHistory)
      .finally(() => setPulling(false));
  };
  const failedRead = (query: typeof newest | typeof older, heading?: string) =>
    online &&
    query.error && (
      <Notice tone="amber" title={heading} message={failureText(query.error)}>
        <Button
          kind="raised"
          compact
          label={common('retry')}
          busy={query.isFetching}
          onPress={query.refetch}
        />
      </Notice>
    );

  return (
    <View role="main" className="flex-1 bg-page">
      <FlashList
        ref={list}
        onScroll={notePlace}
        data={checks}
        keyExtractor={(check) => check.id}
        renderItem={renderRow}
        contentContainerStyle={{ paddingBottom }}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={pulling}
        onRefresh={online ? pullToRefresh : undefined}
        ListHeaderComponent={
          <Column className="gap-2 pb-4 pt-6">
            {title}
            <Text variant="small" color="muted">
              {t('swipeHelp')}
            </Text>
            {failedRead(newest)}
          </Column>
        }
        ListFooterComponent={
          <Column>
            {older.isLoading ? <Skeleton heights={[ROW_HEIGHT]} /> : failedRead(older, t('olderNotLoaded'))}
          </Column>
        }
      />
    </View>
  );
}
