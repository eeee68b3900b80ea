import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { offlineCopy, queryClient, serverAnswers } from '@/api';
import { AccountDeletedNotice, useSignInWhenEnded } from '@/features/account';
import { usePurchaseSync } from '@/features/billing';
import { resumeInterruptedPick, useIncomingShare, usePictureSweep } from '@/features/check';
import { useCommonText, useLanguageSync } from '@/i18n';
import { useDeviceSignals } from '@/lib/connection';
import { Themed } from '@/theme';
import { Button, CentredMessage, Frame, Page } from '@/ui';

export default function RootLayout() {
  useDeviceSignals(serverAnswers);
  useLanguageSync();
  return (
    <GestureHandlerRootView>
      <PersistQueryClientProvider client={queryClient} persistOptions={offlineCopy}>
        <Themed>
          <Frame>
            <AccountDeletedNotice />
            <Screens />
          </Frame>
        </Themed>
      </PersistQueryClientProvider>
    </GestureHandlerRootView>
  );
}

function Screens() {
  useIncomingShare();
  usePictureSweep();
  useSignInWhenEnded();
  usePurchaseSync();
  useEffect(() => void resumeInterruptedPick(), []);
  return <Stack screenOptions={{ headerShown: false, animation: useReducedMotion() ? 'fade' : 'default' }} />;
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  const t = useCommonText();
  return (
    <Page>
      <CentredMessage icon="alert-circle-outline" tone="grey" title={t('crashed')}>
        <Button label={t('retry')} onPress={retry} />
      </CentredMessage>
    </Page>
  );
}
