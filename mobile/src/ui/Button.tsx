import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { fill: 'bg-action', color: 'on-solid' },
  secondary: { fill: 'bg-action-tint', color: 'action-ink' },
  raised: { fill: 'bg-card', color: 'ink' },
  plain: { fill: '', color: 'action-ink' },
  danger: { fill: 'bg-red', color: 'on-solid' },
  plainDanger: { fill: '', color: 'red-ink' },
} as const;
const DISABLED = { fill: 'bg-grey-tint', color: 'muted' } as const;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  compact?: boolean;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, kind = 'primary', icon, compact, disabled, busy, style }: Props) {
  const { fill, color } = disabled ? DISABLED : KINDS[kind];
  const palette = usePalette();
  const size = compact ? 'min-h-touch rounded-sm px-3' : 'min-h-control rounded-md px-4';
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      outerStyle={style}
      className={`flex-row items-center justify-center gap-2 py-2 ${size} ${fill}`}
    >
      {busy ? (
        <ActivityIndicator color={palette[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  className?: string;
}

export function IconButton({ label, icon, onPress, className = '' }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className={`h-touch w-touch items-center justify-center rounded-full ${className}`}
    >
      <Icon name={icon} size={22} color="ink" />
    </Touchable>
  );
}
