import { SAMPLE_RATE } from '@/constants/drums';
import type { Device } from '@/services';
import type { Player } from '@/services/audio';
import type { Mixer, Scheduler, Score, StartPoint } from '@/services/engine';

import { onCancel, throwIfCancelled } from '../cancellation';
import { createEmitter } from '../emitter';
import { untilLoaded, untilPlaying, wasCutOff } from './player-status';
import { createPositionTracker } from './position-tracker';
import { framesToMs } from '../rhythm/time';

export const MIX_FOLDER = 'mixes';

/** A short loop is repeated to about this length, so that the player's own seam is rare. */
const LOOP_FILE_FRAMES = 30 * SAMPLE_RATE;

/** A score, mixed to a file and loaded in a player. */
type Deck = { player: Player; positionAt(clockMs: number): number | null };

/**
 * Timers fire on screen frames and a player cannot be told when to start, so neither can keep a
 * beat. This scheduler puts every stroke at its sample in a WAV, and has one player loop that.
 */
export function createScheduler(
  { audio, cache, clock }: Pick<Device, 'audio' | 'cache' | 'clock'>,
  mixer: Mixer,
): Scheduler {
  const interruptions = createEmitter();
  // Aborting a request stops its work and frees its player and file.
  let newestRequest: AbortController | undefined;
  let sounding: { deck: Deck; request: AbortController } | undefined;
  let filesMade = 0;
  let volume = 1;
  /** How long the last start took, from choosing where to seek until it sounded. */
  let startDelayMs = 0;

  async function loadDeck(score: Score, signal: AbortSignal): Promise<Deck> {
    const path = `${MIX_FOLDER}/${++filesMade}.wav`;
    const times = score.loops ? Math.ceil(LOOP_FILE_FRAMES / score.frames) : 1;
    await mixer.writeForPlayback({ score, times }, path, signal);
    onCancel(signal, () => cache.remove(path));
    throwIfCancelled(signal);

    const player = audio.createPlayer(cache.uri(path));
    onCancel(signal, player.release);
    await untilLoaded(player, signal);

    const passMs = framesToMs(score.frames);
    const tracker = createPositionTracker(passMs * times);
    player.onStatus(({ state, positionMs }) => {
      if (state === 'playing') tracker.report(positionMs, clock.now());
    });
    player.setLooping(score.loops);
    return {
      player,
      positionAt(clockMs) {
        const elapsedMs = tracker.elapsedAt(clockMs);
        return elapsedMs !== null && score.loops ? elapsedMs % passMs : elapsedMs;
      },
    };
  }

  function measureStartDelay(player: Player, startMs: number, askedAtMs: number): void {
    const unsubscribe = player.onStatus(({ state, positionMs }) => {
      const playedMs = positionMs - startMs;
      // Until the position moves, the sound has not begun.
      if (state !== 'playing' || Math.abs(playedMs) < 1) return;
      if (playedMs > 0) startDelayMs = clock.now() - playedMs - askedAtMs;
      unsubscribe();
    });
  }

  async function start({ player }: Deck, from: StartPoint, signal: AbortSignal): Promise<void> {
    const askedAtMs = clock.now();
    const startMs = from === 'top' ? 0 : Math.max(0, positionAt(askedAtMs + startDelayMs) ?? 0);
    await player.seek(startMs);
    throwIfCancelled(signal);
    measureStartDelay(player, startMs, askedAtMs);
    player.setVolume(volume);
    player.play();
    await untilPlaying(player, signal);
  }

  function takeOver(deck: Deck, request: AbortController): void {
    sounding?.request.abort();
    sounding = { deck, request };
    deck.player.setVolume(volume);
    deck.player.onStatus((status) => {
      if (!wasCutOff(status) && status.state !== 'failed') return;
      stop();
      interruptions.emit();
    });
  }

  function positionAt(clockMs: number): number | null {
    return sounding?.deck.positionAt(clockMs) ?? null;
  }

  function stop(): void {
    newestRequest?.abort();
    sounding?.request.abort();
    sounding = undefined;
  }

  return {
    async play(score, from) {
      // What is sounding plays on until its replacement does.
      if (newestRequest !== sounding?.request) newestRequest?.abort();
      const request = new AbortController();
      newestRequest = request;
      try {
        const deck = await loadDeck(score, request.signal);
        await start(deck, from, request.signal);
        throwIfCancelled(request.signal);
        takeOver(deck, request);
      } catch (error) {
        throwIfCancelled(request.signal);
        request.abort();
        throw error;
      }
    },
    stop,
    setVolume(newVolume) {
      volume = newVolume;
      sounding?.deck.player.setVolume(volume);
    },
    positionAt,
    onInterrupted: interruptions.subscribe,
  };
}
