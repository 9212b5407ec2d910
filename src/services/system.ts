import type { Subscribe } from './subscription';

export type Clock = {
  /** Monotonic milliseconds. */
  now(): number;
  /** Lets touches and drawing run. On a phone this takes a whole screen frame. */
  nextFrame(): Promise<void>;
};

/** Only iOS has `inactive`, which it passes through on the way to the background. */
type AppPhase = 'active' | 'inactive' | 'background';

export type System = {
  onPhaseChange: Subscribe<AppPhase>;
  /** The user's language codes, most preferred first. */
  languages(): string[];
  keepAwake(isOn: boolean): void;
  hapticTick(): void;
  hideSplash(): void;
};
