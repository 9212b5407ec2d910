import type { Device, Services } from '@/services';

import { createDrumKit } from './drum-kit';
import { createMixer } from './mixer';
import { createScheduler } from './scheduler';
import { createSongPlayer } from './song-player';

export function withEngine(device: Device): Services {
  const mixer = createMixer(device);
  return {
    ...device,
    drumKit: createDrumKit(device),
    mixer,
    scheduler: createScheduler(device, mixer),
    songPlayer: createSongPlayer(device.audio),
  };
}
