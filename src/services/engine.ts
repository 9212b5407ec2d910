import type { DrumType, SoundName, Zone } from '@/constants/drums';

import type { Subscribe } from './subscription';

/** One sound at its sample. A negative frame means that it rings in from before the start. */
export type Stroke = { sound: SoundName; frame: number; gain: number };

export type Lane = { strokes: Stroke[]; muted: boolean };

/** In a score that loops, tails that pass the end carry over to the start. */
export type Score = { frames: number; lanes: Lane[]; loops: boolean };

/** A stretch of a file: one score, some times over. */
export type Passage = { score: Score; times: number };

/** Its promises reject with `Cancelled` once the signal aborts, and leave no file on failure. */
export type Mixer = {
  /** Renders a loop's lanes ahead of time, so that Play only has to add them up. */
  prepare(score: Score): void;
  /** Lets go of the rendered lanes. */
  release(): void;
  /** Writes a mono WAV to the cache. */
  writeForPlayback(passage: Passage, path: string, signal: AbortSignal): Promise<void>;
  /** Writes a stereo WAV to the cache, reporting progress from 0 to 1. */
  writeForExport(
    passages: Passage[],
    path: string,
    signal: AbortSignal,
    onProgress: (share: number) => void,
  ): Promise<void>;
};

export type StartPoint = 'top' | 'samePlace';

export type Scheduler = {
  /**
   * Replaces whatever is playing, and resolves once the score sounds.
   * Rejects with `Cancelled` if a newer request or `stop` comes first.
   */
  play(score: Score, from: StartPoint): Promise<void>;
  stop(): void;
  setVolume(volume: number): void;
  /** Milliseconds into the score at a clock time: negative before its start, null when stopped. */
  positionAt(clockMs: number): number | null;
  /** The system paused the player, or it broke. The scheduler has stopped by then. */
  onInterrupted: Subscribe;
};

export type Strike = { zone: Zone; clockMs: number };

/** The live drum. */
export type DrumKit = {
  load(drum: DrumType): Promise<void>;
  release(): void;
  setVolume(volume: number): void;
  /** Sounds one hit for each finger, and only then tells the `onStrike` listeners. */
  strike(zones: Zone[]): void;
  /** Sounds a stroke that nobody played, so no listener is told. */
  audition(zone: Zone, velocity: number): void;
  onStrike: Subscribe<Strike>;
  onFailure: Subscribe;
};

/** After any of these the player has to be stopped, or the system may start it again. */
export type SongEnding = 'finished' | 'interrupted' | 'failed';

/** Plays one imported file at a time. Its promises settle as the scheduler's do. */
export type SongPlayer = {
  play(uri: string, fromMs: number): Promise<void>;
  pause(): void;
  resume(): Promise<void>;
  stop(): void;
  seek(positionMs: number): void;
  setVolume(volume: number): void;
  setRate(rate: number): void;
  onProgress: Subscribe<number>;
  onEnding: Subscribe<SongEnding>;
};

export type Engine = {
  drumKit: DrumKit;
  mixer: Mixer;
  scheduler: Scheduler;
  songPlayer: SongPlayer;
};
