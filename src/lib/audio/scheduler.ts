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

/** A start's delay is taken from its reports over this long, since any one of them may be late. */
const MEASURING_MS = 1000;

/** A score, mixed to a file and loaded in a player. */
type Deck = { player: Player; loopMs: number; elapsedAt(clockMs: number): number | null };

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
    return { player, loopMs: score.loops ? passMs : Infinity, elapsedAt: tracker.elapsedAt };
  }

  function measureStartDelay(
    { player, elapsedAt }: Deck,
    startMs: number,
    askedAtMs: number,
  ): void {
    const unsubscribe = player.onStatus(() => {
      const elapsedMs = elapsedAt(askedAtMs);
      if (elapsedMs !== null) startDelayMs = startMs - elapsedMs;
      if (clock.now() - askedAtMs > MEASURING_MS) unsubscribe();
    });
  }

  async function start(deck: Deck, from: StartPoint, signal: AbortSignal): Promise<void> {
    const { player } = deck;
    const askedAtMs = clock.now();
    const startMs = from === 'top' ? 0 : Math.max(0, positionAt(askedAtMs + startDelayMs) ?? 0);
    await player.seek(startMs);
    throwIfCancelled(signal);
    measureStartDelay(deck, startMs, askedAtMs);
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
    if (!sounding) return null;
    const elapsedMs = sounding.deck.elapsedAt(clockMs);
    return elapsedMs === null ? null : elapsedMs % sounding.deck.loopMs;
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
        // A released player's calls fail too, and that is a cancellation, not a fault.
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
