import type { AudioOutput } from '@/services/audio';

import { untilLoaded } from './player-status';

/** A file's duration in milliseconds, or 0 if the device cannot play it. */
export async function measureDuration(audio: AudioOutput, uri: string): Promise<number> {
  const player = audio.createPlayer(uri);
  const status = await untilLoaded(player, new AbortController().signal).catch(() => null);
  player.release();
  return status && Number.isFinite(status.durationMs) ? Math.round(status.durationMs) : 0;
}
