import type { Check } from '@contract';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Failure, useHistory } from '@/api';
import { useCommonText, useFailureText } from '@/i18n';
import { useOnline } from '@/lib/connection';
import { Button, CentredMessage, Column, Notice, Page, Skeleton, Text, useDockClearance } from '@/ui';
import { HistoryRow } from './HistoryRow';
import { useText } from './strings';

const ROW_HEIGHT = 84;

// The key stops a recycled row from keeping another check's swipe.
const renderRow = ({ item }: { item: Check }) => (
  <Column className="pb-2">
    <HistoryRow key={item.id} check={item} />
  </Column>
);

export function HistoryScreen() {
  const t = useText();
  const common = useCommonText();
  const failureText = useFailureText();
  const online = useOnline();
  const paddingBottom = useDockClearance();
  const history = useHistory();
  const [pulling, setPulling] = useState(false);

  const title = (
    <Text variant="display" level={1}>
      {common('history')}
    </Text>
  );
  const checks = history.data;
  const failure = online ? history.error : new Failure('offline');

  if (!checks || (checks.length === 0 && !history.hasNextPage)) {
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
            <Button label={common('retry')} disabled={!online} onPress={history.refetch} />
          </CentredMessage>
        ) : (
          <Skeleton heights={[ROW_HEIGHT, ROW_HEIGHT, ROW_HEIGHT]} />
        )}
      </Page>
    );
  }

  const pullToRefresh = () => {
    setPulling(true);
    void history.refetch().finally(() => setPulling(false));
  };
  const readOlder = () => history.hasNextPage && void history.fetchNextPage({ cancelRefetch: false });

  return (
    <View role="main" className="flex-1 bg-page">
      <FlashList
        data={checks}
        keyExtractor={(check) => check.id}
        renderItem={renderRow}
        contentContainerStyle={{ paddingBottom }}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={readOlder}
        onEndReachedThreshold={3}
        refreshing={pulling}
        onRefresh={online ? pullToRefresh : undefined}
        ListHeaderComponent={
          <Column className="gap-2 pb-4 pt-6">
            {title}
            <Text variant="small" color="muted">
              {t('swipeHelp')}
            </Text>
            {online && history.isRefetchError && (
              <Notice tone="amber" message={failureText(history.error)}>
                <Button
                  kind="raised"
                  compact
                  label={common('retry')}
                  busy={history.isFetching}
                  onPress={history.refetch}
                />
              </Notice>
            )}
          </Column>
        }
        ListFooterComponent={
          <Column>
            {history.isFetchingNextPage ? (
              <Skeleton heights={[ROW_HEIGHT]} />
            ) : (
              history.hasNextPage && (
                <Button kind="plain" label={t('older')} disabled={!online} onPress={readOlder} />
              )
            )}
          </Column>
        }
      />
    </View>
  );
}
