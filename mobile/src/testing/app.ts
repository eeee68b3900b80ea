import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AxiosError } from 'axios';
import { AppState } from 'react-native';
import { queryClient, setUnconfirmedPurchase, useAccountWasDeleted, useSessionEnded } from '@/api';
import { http } from '@/api/http';
import { installStandIn } from '@/api/standIn';
import { clearDraft } from '@/features/check';
import { keyValues } from '@/storage/keyValues';
import { device } from './device';

export { device };

/** A fresh install before each test. `state` is the stand-in server's, `calls` what the app asked of it. */
export function withStandIn() {
  const server = {
    state: null,
    calls: [],
    callsTo: (route) => server.calls.filter((call) => call.route === route),
  };
  beforeEach(() => {
    device.reset();
    clearDraft();
    queryClient.clear();
    for (const key of ['offline-copy', 'sign-in-mail', 'free-check-used-in-week']) keyValues.removeItem(key);
    setUnconfirmedPurchase(false);
    useAccountWasDeleted.setState(false);
    useSessionEnded.setState(false);
    onlineManager.setOnline(true);
    AppState.addEventListener.mockClear();

    server.calls = [];
    server.state = installStandIn(http);
    const answer = http.defaults.adapter;
    http.defaults.adapter = async (config) => {
      if (!device.connected) throw new AxiosError('Network Error', 'ERR_NETWORK');
      server.calls.push({ route: `${config.method.toUpperCase()} ${config.url}`, ...config });
      return answer(config);
    };
  });
  return server;
}

/** Has the server refuse the next `times` calls to a route with this body. */
export function refuse(route, status, body, times = Infinity) {
  const answer = http.defaults.adapter;
  http.defaults.adapter = async (config) => {
    if (`${config.method.toUpperCase()} ${config.url}` !== route || times-- <= 0) return answer(config);
    throw new AxiosError('', '', config, null, { status, data: JSON.stringify({ message: '', ...body }) });
  };
}

/** Renders the whole app, routes and all, and lets its first calls finish. */
export async function launch(initialUrl = '/') {
  const app = renderRouter('./app', { initialUrl });
  await pass(100);
  return app;
}

/** In steps, because React runs effects only as each `act` ends. */
export async function pass(ms) {
  for (let step = 0; step < 5; step++) await act(() => jest.advanceTimersByTimeAsync(ms / 5));
}

export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await pass(100);
}

export async function bringToFront() {
  act(() => {
    for (const [event, listener] of AppState.addEventListener.mock.calls)
      if (event === 'change') listener('active');
  });
  await pass(100);
}

export function setConnected(isConnected) {
  device.connected = isConnected;
  act(() => device.networkListeners.forEach((listener) => listener(device.networkState())));
}
