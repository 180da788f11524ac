import { addNetworkStateListener } from 'expo-network';
import type { Network } from '@/types/services/core';

export const network: Network = {
  // Expo installs its streaming expo/fetch as the global fetch.
  fetch: (url, init) => fetch(url, init),
  subscribeToConnectivity(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
    return () => subscription.remove();
  },
};
