export const DRUMS = ['taiko', 'odaiko', 'shime'] as const;
export type DrumType = (typeof DRUMS)[number];

/** Don is a stroke on the head, Ka one on the rim. */
export const ZONES = ['don', 'ka'] as const;
export type Zone = (typeof ZONES)[number];

export type SoundName = `${DrumType}-${Zone}` | 'click';

export const SOUND_NAMES: readonly SoundName[] = [
  ...DRUMS.flatMap((drum) => ZONES.map((zone) => `${drum}-${zone}` as const)),
  'click',
];

export const SAMPLE_RATE = 44_100;

/** No sound rings for longer than this. */
export const RING_FRAMES = 1.5 * SAMPLE_RATE;
