import type { Device } from '@/services';
import type { Player, PlayerStatus } from '@/services/audio';

import { range } from '../numbers';
import { wasCutOff } from './player-status';

/** Enough for three fingers at once. */
const KEPT_READY = 3;
/** A stroke is left alone for this long once it sounds, so that its attack is always heard. */
const ATTACK_MS = 30;
/** A player that has not reported its start by now is taken to have started. */
const LATEST_START_MS = 300;

type Voice = {
  player: Player;
  state: 'loading' | 'ready' | 'starting' | 'ringing' | 'rewinding';
  /** The clock time from which a new stroke may cut this one short. */
  spareFromMs: number;
};

export type PlayerPool = {
  /** Gives every player this sound, creating the players if there are none. */
  load(uri: string): void;
  release(): void;
  setVolume(volume: number): void;
  /** One `play()` if a player is ready. If none is, the stroke sounds as soon as one is. */
  play(velocity: number): void;
  /** Rewinds players for the strokes to come. It blocks on Android, so call it after `play`. */
  refill(): void;
};

/** Preloaded players of one sound, so that its strokes can overlap. */
export function createPlayerPool(
  { audio, clock }: Pick<Device, 'audio' | 'clock'>,
  size: number,
  onFailure: () => void,
): PlayerPool {
  let voices: Voice[] = [];
  let waitingVelocities: number[] = [];
  let soundUri = '';
  let volume = 1;

  const isInUse = ({ state }: Voice): boolean => state === 'starting' || state === 'ringing';

  function addVoice(): void {
    const voice: Voice = { player: audio.createPlayer(soundUri), state: 'loading', spareFromMs: 0 };
    voice.player.onStatus((status) => follow(voice, status));
    voices.push(voice);
  }

  function removeVoice(voice: Voice): void {
    voice.player.release();
    voices = voices.filter((other) => other !== voice);
  }

  function follow(voice: Voice, status: PlayerStatus): void {
    if (status.state === 'failed') {
      onFailure();
    } else if (voice.state === 'loading' && status.state === 'paused') {
      makeReady(voice);
    } else if (voice.state === 'starting' && status.state === 'playing') {
      voice.state = 'ringing';
      voice.spareFromMs = clock.now() + ATTACK_MS;
    } else if (isInUse(voice) && status.state === 'finished') {
      rewind(voice);
    } else if (voice.state === 'ringing' && wasCutOff(status)) {
      // The system would sound this player again when the call ends.
      removeVoice(voice);
      addVoice();
    }
    refill();
  }

  function makeReady(voice: Voice): void {
    voice.state = 'ready';
    voice.player.setVolume(volume);
    const velocity = waitingVelocities.shift();
    if (velocity !== undefined) play(velocity);
  }

  function rewind(voice: Voice): void {
    const isStillWanted = (): boolean => voice.state === 'rewinding' && voices.includes(voice);
    voice.state = 'rewinding';
    voice.player.pause();
    voice.player.seek(0).then(
      () => isStillWanted() && makeReady(voice),
      () => isStillWanted() && onFailure(),
    );
  }

  function play(velocity: number): void {
    const voice = voices.find(({ state }) => state === 'ready');
    if (!voice) {
      waitingVelocities.push(velocity);
      return;
    }
    try {
      if (velocity < 1) voice.player.setVolume(volume * velocity);
      voice.player.play();
      voice.state = 'starting';
      voice.spareFromMs = clock.now() + LATEST_START_MS;
    } catch {
      onFailure();
    }
  }

  function refill(): void {
    const inUse = voices.filter(isInUse);
    const missing = KEPT_READY + waitingVelocities.length - (voices.length - inUse.length);
    if (missing <= 0) return;
    const nowMs = clock.now();
    inUse
      .filter(({ spareFromMs }) => spareFromMs <= nowMs)
      .sort((a, b) => a.spareFromMs - b.spareFromMs)
      .slice(0, missing)
      .forEach(rewind);
  }

  return {
    load(uri) {
      soundUri = uri;
      for (const voice of voices) {
        voice.state = 'loading';
        // A player that is playing would go on to play its new source.
        voice.player.pause();
        voice.player.replace(uri);
      }
      range(size - voices.length).forEach(addVoice);
    },
    release() {
      voices.forEach(removeVoice);
      waitingVelocities = [];
    },
    setVolume(newVolume) {
      volume = newVolume;
      for (const { player } of voices) player.setVolume(volume);
    },
    play,
    refill,
  };
}
