import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useDeleteCheck, type Check } from '@/api';
import { useVerdictText, verdictLooks } from '@/features/verdict';
import { useCommonText, useDateText, useFailureText } from '@/i18n';
import { tokens } from '@/theme';
import { Badge, Disc, Icon, showToast, Text } from '@/ui';

export function HistoryRow({ check }: { check: Check }) {
  const common = useCommonText();
  const failureText = useFailureText();
  const verdict = useVerdictText()(check.verdict);
  const date = useDateText()(check.createdAt, 'dayAndTime');
  const deleteCheck = useDeleteCheck();
  const swipeable = useRef<SwipeableMethods>(null);
  const [open, setOpen] = useState(false);
  // With a mouse, the end of a swipe is also a press.
  const swiping = useRef(false);

  const { tone, icon } = verdictLooks[check.verdict];
  const source = check.domain ?? common('screenshot');
  // Something of the listing's own, which tells one screenshot from the next.
  const words = check.summaryParams.item ?? check.flags.map(({ evidenceText }) => `“${evidenceText}”`)[0];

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
      overshootRight={false}
      containerStyle={{ borderRadius: tokens.radius.lg }}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableWillOpen={() => setOpen(true)}
      onSwipeableClose={() => {
        swiping.current = false;
        setOpen(false);
      }}
      renderRightActions={() => (
        <Pressable
          role="button"
          aria-hidden={!open}
          disabled={!open || deleteCheck.isPending}
          onPress={() => void remove()}
          className="min-w-[96px] items-center justify-center gap-1 bg-red px-3 active:opacity-80"
        >
          <Icon name="trash" color="on-solid" />
          <Text variant="label" color="on-solid">
            {common('delete')}
          </Text>
        </Pressable>
      )}
    >
      <Pressable
        role="button"
        aria-label={[source, words, verdict, date].filter(Boolean).join(', ')}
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
            {words && (
              <Text variant="small" color="muted" numberOfLines={1}>
                {words}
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
