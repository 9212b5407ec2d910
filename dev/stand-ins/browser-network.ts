import type { Network } from '@/services/video';

export const browserNetwork: Network = {
  onOnlineChange(listener) {
    const subscription = new AbortController();
    const report = (): void => listener(navigator.onLine);
    for (const type of ['online', 'offline']) {
      window.addEventListener(type, report, { signal: subscription.signal });
    }
    report();
    return () => subscription.abort();
  },
};
