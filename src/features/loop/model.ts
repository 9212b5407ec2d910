import type { DrumType, Zone } from '@/constants/drums';
import { PATTERNS } from '@/lib/rhythm/patterns';
import { TICKS_PER_BAR } from '@/lib/rhythm/time';
import { VELOCITY } from '@/lib/rhythm/velocity';

export const BAR_COUNTS = [1, 2, 4, 8, 16] as const;
type BarCount = (typeof BAR_COUNTS)[number];

export const BACKINGS = ['none', ...PATTERNS] as const;

export type Hit = { tick: number; zone: Zone; velocity: number };

/** The strokes that a part is written with. */
export const STROKES = {
  don: { zone: 'don', velocity: VELOCITY.full },
  soft: { zone: 'don', velocity: VELOCITY.soft },
  ka: { zone: 'ka', velocity: VELOCITY.full },
} as const;

export type Track = {
  volume: number;
  muted: boolean;
  /** In order of tick. Those past the loop's end are hidden, and return if it grows again. */
  hits: Hit[];
  /** What Undo swaps in. */
  previousHits: Hit[] | null;
};

/** The music of a project or of the Draft. */
export type Loop = {
  bars: BarCount;
  tempo: number;
  backing: (typeof BACKINGS)[number];
  backingVolume: number;
  tracks: Record<DrumType, Track>;
};

const DEFAULT_VOLUME = 0.8;

export function trackOf(hits: Hit[]): Track {
  return { volume: DEFAULT_VOLUME, muted: false, hits, previousHits: null };
}

export function emptyLoop(tempo: number): Loop {
  return {
    bars: 2,
    tempo,
    backing: 'none',
    backingVolume: DEFAULT_VOLUME,
    tracks: { taiko: trackOf([]), odaiko: trackOf([]), shime: trackOf([]) },
  };
}

export function visibleHits(hits: Hit[], bars: number): Hit[] {
  return hits.filter(({ tick }) => tick < bars * TICKS_PER_BAR);
}

export function hiddenHits(hits: Hit[], bars: number): Hit[] {
  return hits.filter(({ tick }) => tick >= bars * TICKS_PER_BAR);
}

/** Both lists in order of tick. An added hit replaces one with the same tick and zone. */
export function mergeHits(hits: Hit[], added: Hit[]): Hit[] {
  const byPlace = new Map([...hits, ...added].map((hit) => [`${hit.tick} ${hit.zone}`, hit]));
  return [...byPlace.values()].sort((a, b) => a.tick - b.tick);
}
