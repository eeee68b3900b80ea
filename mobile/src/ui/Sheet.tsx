import type { PropsWithChildren } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tokens, usePalette } from '@/theme';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  open: boolean;
  title: string;
  onClose: () => void;
}

export function Sheet({ open, title, onClose, children }: Props) {
  const calm = useReducedMotion();
  const { width, height } = useWindowDimensions();
  const paddingBottom = useSafeAreaInsets().bottom + tokens.space[4];
  return (
    <Modal
      isVisible={open}
      aria-label={title}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      animationIn={calm ? 'fadeIn' : 'slideInUp'}
      animationOut={calm ? 'fadeOut' : 'slideOutDown'}
      backdropColor={usePalette().scrim}
      backdropOpacity={0.55}
      // Any other length makes the backdrop flash as it closes.
      backdropTransitionOutTiming={1}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      style={{ margin: 0, justifyContent: 'flex-end' }}
    >
      <View
        onAccessibilityEscape={onClose}
        className="max-h-[88%] w-full max-w-column self-center rounded-t-xl bg-card"
      >
        <View className="my-2 h-1 w-touch self-center rounded-full bg-grey-tint" />
        <ScrollView contentContainerStyle={{ paddingBottom }}>
          <View className="gap-4 px-5 pt-3">
            <Text variant="section" level={2}>
              {title}
            </Text>
            {children}
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}
