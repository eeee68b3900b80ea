import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const POLL_MS = 5000;

export const isOnline = () => onlineManager.isOnline();

export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);

/** Android calls a network that it cannot name disconnected. An unknown state must never block a check. */
const seemsConnected = ({ type, isConnected }: NetworkState) =>
  isConnected !== false || type === NetworkStateType.UNKNOWN;

const report = (state: NetworkState) => onlineManager.setOnline(seemsConnected(state));
const askNetwork = () => void getNetworkStateAsync().then(report);

/** Tells React Query when the phone is online and when the app is in front. */
export function useDeviceSignals(serverAnswers: () => Promise<boolean>) {
  useEffect(() => {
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

  // Android can report offline while it is not, and then never correct itself (expo/expo#47846).
  const online = useOnline();
  useEffect(() => {
    if (online) return;
    const believe = (connected: boolean) => connected && onlineManager.setOnline(true);
    const lookAgain = () => {
      if (!focusManager.isFocused()) return;
      void getNetworkStateAsync().then(seemsConnected).then(believe);
      void serverAnswers().then(believe);
    };
    lookAgain();
    const timer = setInterval(lookAgain, POLL_MS);
    return () => clearInterval(timer);
  }, [online, serverAnswers]);
}
