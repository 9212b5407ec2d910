/** Ends work that is no longer wanted. It is not a failure, so nobody is told. */
export class Cancelled extends Error {}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new Cancelled();
}

/** Runs `cleanUp` when the signal aborts, or at once if it already has. */
export function onCancel(signal: AbortSignal, cleanUp: () => void): void {
  if (signal.aborted) cleanUp();
  else signal.addEventListener('abort', () => cleanUp());
}

/** Lets one thing run at a time: each `begin` cancels the one before. */
export type OneAtATime = { begin(): AbortSignal; cancel(): void };

export function oneAtATime(): OneAtATime {
  let current: AbortController | undefined;
  return {
    begin() {
      current?.abort();
      current = new AbortController();
      return current.signal;
    },
    cancel: () => current?.abort(),
  };
}
