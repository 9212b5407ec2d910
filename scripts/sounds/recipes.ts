import type { SoundName } from '@/constants/drums';

/** A sine or a band of noise. It falls by 60 dB in `decaySeconds`. */
export type Component = [hz: number, startDb: number, decaySeconds: number];

export type Recipe = {
  sines: Component[];
  noise: Component[];
  /** A struck head starts sharp and settles. */
  glide?: { sharpBy: number; seconds: number };
  /** The level of each noise band's longer echo. */
  roomDb: number;
  attackMs: number;
  seconds: number;
  /** Evens out the loudness on a phone's speaker. */
  peakDb: number;
};

function transposed(components: Component[], pitch: number, decay: number): Component[] {
  return components.map(([hz, startDb, seconds]) => [hz * pitch, startDb, seconds * decay]);
}

// prettier-ignore
const RIM: Recipe = {
  sines: [
    [160, -19, 0.4], [190, -22, 0.35], [265, -22, 0.3], [410, -17, 0.22], [790, -9, 0.13],
    [910, -7, 0.12], [1270, -8, 0.07], [1950, -3, 0.06], [2090, -3, 0.06], [3300, -10, 0.03],
  ],
  noise: [[500, -20, 0.13], [1000, -12, 0.1], [2000, -10, 0.07], [4000, -14, 0.045], [8000, -21, 0.03]],
  roomDb: -16, attackMs: 0.2, seconds: 0.25, peakDb: -1,
};

// prettier-ignore
export const RECIPES: Record<SoundName, Recipe> = {
  'taiko-don': {
    sines: [
      [104, -4, 1.05], [120, 0, 0.45], [177, -11, 2], [250, -16, 0.8], [256, -17, 0.9],
      [325, -11, 0.6], [336, -15, 0.7], [424, -10, 0.55], [510, -18, 0.4], [615, -18, 0.3],
    ],
    noise: [
      [250, -20, 0.5], [500, -18, 0.4], [1000, -21, 0.28], [2000, -27, 0.16], [4000, -33, 0.1],
      [8000, -42, 0.06],
    ],
    glide: { sharpBy: 0.03, seconds: 0.08 },
    roomDb: -20, attackMs: 1.5, seconds: 1, peakDb: -1,
  },
  'odaiko-don': {
    sines: [
      [53, -7, 2.4], [61, 0, 2], [87, -5, 2], [131, -9, 1.5], [165, -11, 1.1], [194, -8, 1],
      [211, -9, 0.8], [293, -11, 0.8], [346, -9, 0.8], [390, -8, 0.75], [480, -14, 0.55],
      [640, -15, 0.45],
    ],
    noise: [
      [125, -18, 1], [250, -17, 0.8], [500, -14, 0.6], [1000, -18, 0.4], [2000, -24, 0.22],
      [4000, -29, 0.13], [8000, -37, 0.08],
    ],
    glide: { sharpBy: 0.04, seconds: 0.12 },
    roomDb: -20, attackMs: 2.5, seconds: 1.5, peakDb: -1,
  },
  'shime-don': {
    sines: [
      [400, 0, 0.48], [465, -1, 0.3], [610, -14, 0.45], [746, -7, 0.48], [840, -16, 0.25],
      [950, -16, 0.22], [1045, -10, 0.22], [1430, -16, 0.15],
    ],
    noise: [[500, -19, 0.2], [1000, -17, 0.16], [2000, -19, 0.12], [4000, -24, 0.08], [8000, -34, 0.05]],
    glide: { sharpBy: 0.015, seconds: 0.03 },
    roomDb: -20, attackMs: 0.5, seconds: 0.4, peakDb: -7,
  },
  'taiko-ka': RIM,
  'odaiko-ka': {
    ...RIM,
    sines: transposed(RIM.sines, 0.75, 1.3),
    noise: transposed(RIM.noise, 0.75, 1.3),
    seconds: 0.3, peakDb: -4,
  },
  'shime-ka': {
    ...RIM,
    sines: transposed(RIM.sines.slice(2), 1.45, 0.75),
    noise: transposed(RIM.noise, 1.45, 0.75),
    seconds: 0.15,
  },
  // A pure, pitched tick, so that nobody takes it for a rim.
  click: {
    sines: [[1568, 0, 0.09], [3136, -12, 0.04]],
    noise: [[4000, -24, 0.01]],
    roomDb: -20, attackMs: 0.2, seconds: 0.08, peakDb: -3,
  },
};
