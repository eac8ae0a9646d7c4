import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

const PROBE_INTERVAL_MS = 3_000;

/** Keeps TanStack Query's `onlineManager` and `focusManager` current. The whole app reads those two. */
export interface ConnectivityMonitor {
  /** Returns the function that stops monitoring. */
  start(): () => void;
  /** Probes the server now. Call it after a failure that suggests a lost connection. */
  checkServer(): void;
}

/**
 * Online means that the API answers. NetInfo reports only the link here: on Android its reachability
 * is the system's view of the internet, whatever `reachabilityUrl` answers.
 */
export function createConnectivityMonitor(probeServer: () => Promise<void>): ConnectivityMonitor {
  let isStarted = false;
  let isProbing = false;

  async function updateOnlineState(): Promise<void> {
    isProbing = true;
    const [result] = await Promise.allSettled([probeServer()]);
    isProbing = false;
    if (isStarted) {
      onlineManager.setOnline(result.status === 'fulfilled');
    }
  }

  function checkServer(): void {
    if (isStarted && !isProbing) {
      void updateOnlineState();
    }
  }

  function checkRecovery(): void {
    if (!onlineManager.isOnline() && focusManager.isFocused()) {
      checkServer();
    }
  }

  function start(): () => void {
    isStarted = true;
    // Without this, NetInfo polls a Google URL.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) {
        onlineManager.setOnline(false);
      } else {
        checkServer();
      }
    });
    // iOS mounts the app for a background task too, where a toast would be acknowledged unseen.
    focusManager.setFocused(AppState.currentState !== 'background');
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      checkRecovery();
    });
    const recoveryTimer = setInterval(checkRecovery, PROBE_INTERVAL_MS);

    return () => {
      isStarted = false;
      unsubscribeNetInfo();
      appStateSubscription.remove();
      clearInterval(recoveryTimer);
    };
  }

  return { start, checkServer };
}
