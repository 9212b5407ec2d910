import type { Wiring } from '@/store';

import { onlineChanged } from './slice';

export function wireVideo({ dispatch, network }: Wiring): void {
  network.onOnlineChange((isOnline) => dispatch(onlineChanged(isOnline)));
}
