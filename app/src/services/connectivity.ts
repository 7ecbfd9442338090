import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const PROBE_EVERY_MS = 5000;

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

/** Whether our own server answers. A network that does not reach it counts as offline. */
export const useOnline = (): boolean => useSyncExternalStore(subscribe, () => onlineManager.isOnline());

/** Keeps TanStack Query's online and focus state true to the server and the app. */
export class Connectivity {
  private latestProbe = 0;

  constructor(private readonly askHealth: () => Promise<unknown>) {}

  /** Call it when a request's outcome is at odds with the state. */
  async probe(): Promise<void> {
    const probe = ++this.latestProbe;
    const online = await this.askHealth().then(
      () => true,
      () => false,
    );
    if (online || probe === this.latestProbe) onlineManager.setOnline(online);
  }

  start(): () => void {
    // Left alone, it would test the network against a Google address.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected !== onlineManager.isOnline()) void this.probe();
    });
    const appState = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    const timer = setInterval(() => {
      if (!onlineManager.isOnline()) void this.probe();
    }, PROBE_EVERY_MS);
    return () => {
      stopNetInfo();
      appState.remove();
      clearInterval(timer);
    };
  }
}
