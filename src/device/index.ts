import type { Device } from '@/services';

import { audio } from './audio';
import { clock } from './clock';
import { cache } from './files';
import { sharing } from './sharing';
import { sounds } from './sounds';
import { storage } from './storage';
import { holdSplash, system } from './system';

export function createDevice(): Device {
  holdSplash();
  return { audio, cache, clock, sharing, sounds, storage, system };
}
