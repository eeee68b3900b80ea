import { Children, type PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function RowGroup({
  title,
  caption,
  children,
}: PropsWithChildren<{ title?: string; caption?: string }>) {
  return (
    <View className="gap-2">
      {title && (
        <Text variant="label" color="muted" level={2} className="px-1">
          {title}
        </Text>
      )}
      <Card>
        <View className="overflow-hidden rounded-lg">
          {Children.toArray(children).map((row, index) => (
            <View key={index}>
              {index > 0 && <View className="ml-12 h-px bg-hairline" />}
              {row}
            </View>
          ))}
        </View>
      </Card>
      {caption && (
        <Text variant="caption" color="muted" className="px-1">
          {caption}
        </Text>
      )}
    </View>
  );
}

interface RowProps {
  icon: IconName;
  label: string;
  detail?: string;
  onPress?: () => void;
  /** Leaves the app, for a web page or a store. */
  external?: boolean;
  destructive?: boolean;
}

export function Row({ icon, label, detail, onPress, external, destructive }: RowProps) {
  const content = (
    <View className={`min-h-control flex-row gap-3 px-4 py-3 ${onPress ? 'items-center' : ''}`}>
      <View className="h-6 justify-center">
        <Icon name={icon} color={destructive ? 'red-ink' : 'muted'} />
      </View>
      <View className="flex-1">
        <Text color={destructive ? 'red-ink' : 'ink'}>{label}</Text>
        {detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {onPress && !destructive && <Icon name={external ? 'open-outline' : 'chevron-forward'} size={18} />}
    </View>
  );
  if (!onPress) return content;
  return (
    <Pressable role="button" onPress={() => onPress()} className="active:bg-inset">
      {content}
    </Pressable>
  );
}
