import type { Player, PlayerStatus } from '@/services/audio';

import { Cancelled, onCancel } from '../cancellation';

const PATIENCE_MS = 10_000;
const END_OF_FILE_MS = 20;

/**
 * Whether a player that was sounding has been paused by the system, for a call, say.
 * Players also report a pause at the very ends of a file, as they finish or loop.
 */
export function wasCutOff({ state, positionMs, durationMs }: PlayerStatus): boolean {
  return state === 'paused' && positionMs > 0 && positionMs < durationMs - END_OF_FILE_MS;
}

/** Rejects if the player fails or takes too long, and with `Cancelled` if the signal aborts. */
function until(
  state: PlayerStatus['state'],
  player: Player,
  signal: AbortSignal,
): Promise<PlayerStatus> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => settle(new Error('The player did not answer')), PATIENCE_MS);
    const unsubscribe = player.onStatus((status) => {
      if (status.state === state) settle(status);
      if (status.state === 'failed') settle(new Error('The player failed'));
    });
    onCancel(signal, () => settle(new Cancelled()));

    function settle(outcome: PlayerStatus | Error): void {
      clearTimeout(timer);
      unsubscribe();
      if (outcome instanceof Error) reject(outcome);
      else resolve(outcome);
    }
  });
}

export function untilLoaded(player: Player, signal: AbortSignal): Promise<PlayerStatus> {
  return until('paused', player, signal);
}

export function untilPlaying(player: Player, signal: AbortSignal): Promise<PlayerStatus> {
  return until('playing', player, signal);
}
