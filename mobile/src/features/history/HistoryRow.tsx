import { router } from 'expo-router';
import { useRef } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useDeleteCheck, type Check } from '@/api';
import { useVerdictText, verdictLooks } from '@/features/verdict';
import { useCommonText, useDateText, useFailureText } from '@/i18n';
import { tokens } from '@/theme';
import { Badge, Disc, Icon, showToast, Text } from '@/ui';

/** Far enough that scrolling with a slanted thumb deletes nothing. */
const DELETE_DISTANCE = 96;

export function HistoryRow({ check }: { check: Check }) {
  const common = useCommonText();
  const failureText = useFailureText();
  const verdict = useVerdictText()(check.verdict);
  const date = useDateText()(check.createdAt);
  const deleteCheck = useDeleteCheck();
  const swipeable = useRef<SwipeableMethods>(null);
  // With a mouse, the end of a swipe is also a press.
  const swiping = useRef(false);

  const { tone, icon } = verdictLooks[check.verdict];
  const source = check.domain ?? common('screenshot');
  const { item } = check.summaryParams;

  const remove = () =>
    deleteCheck.mutateAsync(check).then(
      () => showToast(common('checkDeleted')),
      (error: unknown) => {
        swipeable.current?.close();
        showToast(common('notDeleted', { why: failureText(error) }));
      },
    );

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      containerStyle={{ borderRadius: tokens.radius.lg }}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableWillOpen={() => void remove()}
      renderRightActions={() => (
        <View aria-hidden className="flex-1 flex-row items-center justify-end gap-2 bg-red px-5">
          <Icon name="trash" color="on-solid" />
          <Text variant="label" color="on-solid">
            {common('delete')}
          </Text>
        </View>
      )}
    >
      <Pressable
        role="button"
        aria-label={[source, item, verdict, date].filter(Boolean).join(', ')}
        accessibilityActions={[{ name: 'delete', label: common('delete') }]}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && void remove()}
        onPress={() => !swiping.current && router.navigate(`/result/${check.id}`)}
        className="flex-row items-center gap-3 bg-card p-4 active:bg-inset"
      >
        <Disc icon={icon} tone={tone} solid />
        <View className="flex-1 gap-1">
          <View>
            <Text variant="strong" numberOfLines={1} ellipsizeMode="head">
              {source}
            </Text>
            {item && (
              <Text variant="small" color="muted" numberOfLines={1}>
                {item}
              </Text>
            )}
          </View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Badge label={verdict} tone={tone} />
            <Text variant="caption" color="muted">
              {date}
            </Text>
          </View>
        </View>
      </Pressable>
    </Swipeable>
  );
}
