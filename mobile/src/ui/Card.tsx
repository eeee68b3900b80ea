import { View, type ViewProps } from 'react-native';
import { tokens } from '@/theme';

export function Card({ className = '', ...rest }: ViewProps) {
  return (
    <View className={`rounded-lg bg-card ${className}`} style={{ boxShadow: tokens.shadow.card }} {...rest} />
  );
}
