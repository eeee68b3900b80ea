import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '@/i18n';
import { useOnline } from '@/lib/connection';
import { useAnnouncement } from './announce';
import { Icon } from './Icon';
import { Text } from './Text';
import { Toasts } from './toast';

function OfflineStrip() {
  const message = useCommonText()('offline');
  useAnnouncement(message);
  return (
    <View role="alert" className="flex-row items-center justify-center gap-2 bg-amber-tint px-4 py-2">
      <Icon name="cloud-offline" size={18} color="amber-ink" />
      <Text variant="label" color="amber-ink" className="shrink">
        {message}
      </Text>
    </View>
  );
}

/** Keeps every screen clear of the status bar, the notch and the keyboard. */
export function Frame({ children }: PropsWithChildren) {
  const { top, left, right } = useSafeAreaInsets();
  const online = useOnline();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      {!online && <OfflineStrip />}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
        <Toasts />
      </KeyboardAvoidingView>
    </View>
  );
}
