import type { AudioOutput, Player } from '@/services/audio';

import { untilLoaded } from './player-status';

/** A file's duration in milliseconds, or 0 if the device cannot play it. */
export async function measureDuration(audio: AudioOutput, uri: string): Promise<number> {
  let player: Player | undefined;
  try {
    player = audio.createPlayer(uri);
    const { durationMs } = await untilLoaded(player, new AbortController().signal);
    return Number.isFinite(durationMs) ? Math.round(durationMs) : 0;
  } catch {
    return 0;
  } finally {
    player?.release();
  }
}
