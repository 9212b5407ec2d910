import type { SoundName } from '@/constants/drums';

import type { Subscribe } from './subscription';

export type PlayerStatus = {
  state: 'loading' | 'paused' | 'playing' | 'finished' | 'failed';
  positionMs: number;
  /** 0 while unknown. */
  durationMs: number;
};

export type Player = {
  /** Can throw, during a phone call for example. */
  play(): void;
  pause(): void;
  /** A finished Android player sounds again after a seek unless it was paused first. */
  seek(positionMs: number): Promise<void>;
  replace(uri: string): void;
  setVolume(volume: number): void;
  setLooping(isLooping: boolean): void;
  /** Changes the speed and keeps the pitch. */
  setRate(rate: number): void;
  /** Reports each change of state, and the position every 100 ms during play. */
  onStatus: Subscribe<PlayerStatus>;
  /** The only stop that the system cannot undo: it resumes paused players by itself. */
  release(): void;
};

export type AudioOutput = {
  /** Lets the app sound in silent mode and alongside other audio. */
  configure(): Promise<void>;
  /** Android limits an app's audio tracks, so keep at most 16 players alive. */
  createPlayer(uri: string): Player;
};

/** The bundled drum samples, as WAV files. */
export type SoundFiles = {
  uri(name: SoundName): Promise<string>;
  bytes(name: SoundName): Promise<Uint8Array>;
};
