import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '@/theme';
import { useAnnouncement } from './announce';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  error?: string | null;
  /** A control inside the field's right edge. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, error, trailing, ...input }: Props) {
  const [focused, setFocused] = useState(false);
  const palette = usePalette();
  useAnnouncement(error);
  const border = error ? 'border-red' : focused ? 'border-action' : 'border-grey-tint';
  return (
    <View className="gap-2">
      <Text variant="label">{label}</Text>
      <View className={`flex-row items-center rounded-md border-2 bg-inset pr-1 ${border}`}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoCapitalize="none"
          autoCorrect={false}
          placeholderTextColor={palette.muted}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          // A line height would push iOS's text off centre.
          className="min-h-control min-w-0 flex-1 px-3 font-regular text-[16px] text-ink web:outline-none"
        />
        {trailing}
      </View>
      {error && (
        <View role="alert" className="flex-row gap-1">
          <Icon name="alert-circle" size={18} color="red-ink" />
          <Text variant="small" color="red-ink" className="flex-1">
            {error}
          </Text>
        </View>
      )}
    </View>
  );
}
