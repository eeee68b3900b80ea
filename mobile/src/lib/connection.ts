import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export const isOnline = () => onlineManager.isOnline();

export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);

/** Tells React Query when the phone is online and when the app is in front. */
export function useDeviceSignals() {
  useEffect(() => {
    // An unknown state counts as online, so that it never blocks a check.
    const report = ({ isConnected }: NetworkState) => onlineManager.setOnline(isConnected !== false);
    const askNetwork = () => void getNetworkStateAsync().then(report);
    askNetwork();
    const network = addNetworkStateListener(report);
    const appState = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') askNetwork();
    });
    return () => {
      network.remove();
      appState.remove();
    };
  }, []);
}
