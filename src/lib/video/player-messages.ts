import type { VideoEvent, VideoFailure } from '@/services/video';

import { isListOf, isNumberIn } from '../guards';

/** The IFrame API's states. Buffering (3) counts as playing, so that Stop can reach it. */
const STATES = new Map<unknown, VideoEvent>([
  [0, { type: 'ended' }],
  [1, { type: 'playing' }],
  [2, { type: 'paused' }],
  [3, { type: 'playing' }],
]);

const FAILURES = new Map<unknown, VideoFailure>([
  [100, 'gone'],
  [101, 'blocked'],
  [150, 'blocked'],
]);

const isAmount = isNumberIn(0, Number.MAX_SAFE_INTEGER);

function eventOf({ name, value }: { name?: unknown; value?: unknown }): VideoEvent | null {
  switch (name) {
    case 'ready':
      return { type: 'ready', rates: isListOf(isAmount)(value) ? value : [] };
    case 'state':
      return STATES.get(value) ?? null;
    case 'time':
      return isAmount(value) ? { type: 'progress', positionMs: value * 1000 } : null;
    case 'error':
      return { type: 'failed', failure: FAILURES.get(value) ?? 'broken' };
    default:
      return null;
  }
}

/** Null for anything that the player's page would not send: every frame in it can post. */
export function readPlayerMessage(text: string): VideoEvent | null {
  try {
    return eventOf(JSON.parse(text));
  } catch {
    return null;
  }
}
