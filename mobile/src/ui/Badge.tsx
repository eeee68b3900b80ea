import { View } from 'react-native';
import { tones, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View className={`shrink self-start rounded-xs px-2 py-1 ${tones[tone].tint}`}>
      <Text variant="badge" color={tones[tone].ink}>
        {label}
      </Text>
    </View>
  );
}

interface DiscProps {
  icon: IconName;
  tone: Tone;
  solid?: boolean;
  large?: boolean;
}

/** An icon on a round fill. */
export function Disc({ icon, tone, solid, large }: DiscProps) {
  const size = large ? 'h-disc w-disc' : 'h-touch w-touch';
  return (
    <View
      className={`items-center justify-center rounded-full ${size} ${tones[tone][solid ? 'solid' : 'tint']}`}
    >
      <Icon name={icon} size={large ? 34 : 22} color={solid ? 'on-solid' : tones[tone].ink} />
    </View>
  );
}
