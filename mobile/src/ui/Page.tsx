import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '@/i18n';
import { tokens } from '@/theme';
import { IconButton } from './Button';
import { useDockClearance } from './Dock';
import { Text } from './Text';

/** A page opened by its address has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export const goHome = () => (router.canDismiss() ? router.dismissTo('/') : router.navigate('/'));

export function Column({ className = '', children }: PropsWithChildren<{ className?: string }>) {
  return <View className={`w-full max-w-column self-center px-4 ${className}`}>{children}</View>;
}

interface TopBarProps {
  title: string;
  /** Shows a cross in place of the back arrow. */
  onClose?: () => void;
}

export function TopBar({ title, onClose }: TopBarProps) {
  const t = useCommonText();
  return (
    <Column className="flex-row items-center gap-3 py-2">
      <IconButton
        label={t(onClose ? 'close' : 'back')}
        icon={onClose ? 'close' : 'chevron-back'}
        onPress={onClose ?? goBack}
        className="bg-card"
      />
      <Text variant="heading" level={1} className="mr-[56px] flex-1 text-center">
        {title}
      </Text>
    </Column>
  );
}

interface PageProps extends PropsWithChildren {
  /** Stays in place above the content, usually a `TopBar`. */
  top?: ReactNode;
  underDock?: boolean;
  ref?: Ref<ScrollView>;
  onContentSizeChange?: () => void;
}

export function Page({ top, underDock, children, ...scroller }: PageProps) {
  const dock = useDockClearance();
  const homeBar = useSafeAreaInsets().bottom + tokens.space[4];
  return (
    <View role="main" className="flex-1 bg-page">
      {top}
      <ScrollView
        {...scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: underDock ? dock : homeBar }}
      >
        <Column className={`grow gap-5 ${top ? 'pt-2' : 'pt-6'}`}>{children}</Column>
      </ScrollView>
    </View>
  );
}
