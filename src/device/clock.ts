import type { Clock } from '@/services/system';

export const clock: Clock = {
  now: () => performance.now(),
  nextFrame: () => new Promise((resolve) => setTimeout(resolve, 0)),
};
