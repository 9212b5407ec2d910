import { ZONES } from '@/constants/drums';
import {
  hasFields,
  isBoolean,
  isIntegerIn,
  isLevel,
  isListOf,
  isNullOr,
  isOneOf,
} from '@/lib/guards';
import { MAX_TEMPO, MIN_TEMPO } from '@/lib/rhythm/tempo';
import { TICKS_PER_BAR } from '@/lib/rhythm/time';

import { BACKINGS, BAR_COUNTS, type Hit, type Loop, type Track } from './model';

const isHit = hasFields<Hit>({
  tick: isIntegerIn(0, Math.max(...BAR_COUNTS) * TICKS_PER_BAR),
  zone: isOneOf(ZONES),
  velocity: isLevel,
});

const isTrack = hasFields<Track>({
  volume: isLevel,
  muted: isBoolean,
  hits: isListOf(isHit),
  previousHits: isNullOr(isListOf(isHit)),
});

export const isLoop = hasFields<Loop>({
  bars: isOneOf(BAR_COUNTS),
  tempo: isIntegerIn(MIN_TEMPO, MAX_TEMPO),
  backing: isOneOf(BACKINGS),
  backingVolume: isLevel,
  tracks: hasFields({ taiko: isTrack, odaiko: isTrack, shime: isTrack }),
});
