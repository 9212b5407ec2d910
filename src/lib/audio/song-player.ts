import type { AudioOutput, Player, PlayerStatus } from '@/services/audio';
import type { SongEnding, SongPlayer } from '@/services/engine';

import { onCancel, oneAtATime, throwIfCancelled } from '../cancellation';
import { createEmitter } from '../emitter';
import { untilLoaded, untilPlaying, wasCutOff } from './player-status';

export function createSongPlayer(audio: AudioOutput): SongPlayer {
  const progress = createEmitter<number>();
  const endings = createEmitter<SongEnding>();
  const songs = oneAtATime();
  let loaded: { player: Player; signal: AbortSignal } | undefined;
  let volume = 1;
  let rate = 1;
  /** Where the song should be, until the player has got there. */
  let seekTargetMs: number | null = null;
  let isPausedByUser = false;
  let isSounding = false;

  function follow(status: PlayerStatus): void {
    if (status.state === 'failed') return endings.emit('failed');
    if (isSounding && wasCutOff(status)) return endings.emit('interrupted');
    // Reports from before a pause or a seek can still be on their way.
    if (isPausedByUser || seekTargetMs !== null) return;
    if (status.state === 'finished') return endings.emit('finished');
    if (status.state !== 'playing') return;
    isSounding = true;
    progress.emit(status.positionMs);
  }

  async function seek(positionMs: number): Promise<void> {
    seekTargetMs = positionMs;
    if (!loaded) return;
    const { player, signal } = loaded;
    // If a seek fails, the next report shows where the song really is.
    await player.seek(positionMs).catch(() => undefined);
    if (!signal.aborted && seekTargetMs === positionMs) seekTargetMs = null;
  }

  async function resume(): Promise<void> {
    if (!loaded) return;
    isPausedByUser = false;
    loaded.player.play();
    await untilPlaying(loaded.player, loaded.signal);
  }

  return {
    async play(uri, fromMs) {
      const signal = songs.begin();
      const player = audio.createPlayer(uri);
      onCancel(signal, () => {
        player.release();
        loaded = undefined;
        isSounding = false;
      });
      seekTargetMs = fromMs;
      await untilLoaded(player, signal);
      throwIfCancelled(signal);

      loaded = { player, signal };
      player.onStatus(follow);
      player.setVolume(volume);
      player.setRate(rate);
      await seek(seekTargetMs);
      throwIfCancelled(signal);
      await resume();
    },
    resume,
    pause() {
      isPausedByUser = true;
      isSounding = false;
      loaded?.player.pause();
    },
    stop: songs.cancel,
    seek: (positionMs) => void seek(positionMs),
    setVolume(newVolume) {
      volume = newVolume;
      loaded?.player.setVolume(volume);
    },
    setRate(newRate) {
      rate = newRate;
      loaded?.player.setRate(rate);
    },
    onProgress: progress.subscribe,
    onEnding: endings.subscribe,
  };
}
