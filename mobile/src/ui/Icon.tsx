import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette, type ColorRole } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Always decorative: the words beside it, or its control's label, carry the meaning. */
export function Icon({ name, size = 20, color = 'muted' }: Props) {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
