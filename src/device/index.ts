import type { Device } from '@/services';

import { audio } from './audio';
import { clock } from './clock';
import { cache, documents } from './files';
import { createNetwork } from './network';
import { picker } from './picker';
import { sharing } from './sharing';
import { sounds } from './sounds';
import { storage } from './storage';
import { holdSplash, system } from './system';
import { WebVideoPlayer } from './web-video-player';

export function createDevice(): Device {
  holdSplash();
  return {
    audio,
    cache,
    clock,
    documents,
    network: createNetwork(),
    picker,
    sharing,
    sounds,
    storage,
    system,
    VideoPlayer: WebVideoPlayer,
  };
}
