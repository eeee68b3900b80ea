import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '@/theme';
import { useAnnouncement } from './announce';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message: string;
}

/** Something to know before going on. Its children are its buttons. */
export function Notice({ tone, icon = 'alert-circle', title, message, children }: Props) {
  const { tint, ink } = tones[tone];
  useAnnouncement(title ? `${title}. ${message}` : message);
  return (
    <View className={`gap-3 rounded-md p-3 ${tint}`}>
      <View role="alert" className="flex-row gap-2">
        <Icon name={icon} color={ink} />
        <View className="flex-1">
          {title && (
            <Text variant="label" color={ink}>
              {title}
            </Text>
          )}
          <Text variant="small" color={ink}>
            {message}
          </Text>
        </View>
      </View>
      {children && <View className="gap-2">{children}</View>}
    </View>
  );
}
