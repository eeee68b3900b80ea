import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

interface Props extends PressableProps {
  /** Where it sits in its parent; `className` dresses the inside. */
  outerStyle?: StyleProp<ViewStyle>;
}

export function Touchable({ outerStyle, ...rest }: Props) {
  const pressed = useSharedValue(0);
  const calm = useReducedMotion();
  const feedback = useAnimatedStyle(() =>
    calm ? { opacity: 1 - 0.4 * pressed.get() } : { transform: [{ scale: 1 - 0.03 * pressed.get() }] },
  );
  const settle = (to: number) => pressed.set(withSpring(to, { duration: 150, dampingRatio: 0.9 }));

  return (
    <Animated.View style={[outerStyle, feedback]}>
      <Pressable role="button" onPressIn={() => settle(1)} onPressOut={() => settle(0)} {...rest} />
    </Animated.View>
  );
}
