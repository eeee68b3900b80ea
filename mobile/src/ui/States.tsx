import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useCommonText } from '@/i18n';
import type { Tone } from '@/theme';
import { Disc } from './Badge';
import type { IconName } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
}

/** What stands in for content that is empty or failed. Its child is the way forward. */
export function CentredMessage({ icon, tone = 'action', title, message, children }: Props) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <Disc icon={icon} tone={tone} large />
      <Text variant="section" level={2} className="mt-2 text-center">
        {title}
      </Text>
      {message && (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      )}
      <View className="mt-4 min-w-[200px]">{children}</View>
    </View>
  );
}

/** Grey blocks of the given heights, where content is about to appear. */
export function Skeleton({ heights }: { heights: number[] }) {
  return (
    <View role="progressbar" aria-label={useCommonText()('loading')} className="gap-2">
      {heights.map((height, index) => (
        <View key={index} className="rounded-lg bg-grey-tint opacity-60" style={{ height }} />
      ))}
    </View>
  );
}
