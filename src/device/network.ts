import NetInfo from '@react-native-community/netinfo';

import type { Network } from '@/services/video';

export function createNetwork(): Network {
  // Left to itself, it would probe a web address to check the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // Null means not known yet.
    onOnlineChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
