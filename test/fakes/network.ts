import { createEmitter } from '@/lib/emitter';

export function createFakeNetwork() {
  const changes = createEmitter();
  return {
    onOnlineChange: changes.subscribe,
    goOffline: () => changes.emit(false),
    goOnline: () => changes.emit(true),
  };
}
