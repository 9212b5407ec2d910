// The three drums from above, as SVG, with the origin at the centre. The app's icons use them too.

import type { DrumType } from '@/constants/drums';
import { range } from '@/lib/numbers';

import { HEAD_SHARE } from './zones';

const RADIUS = 100;
const HEAD = RADIUS * HEAD_SHARE;
const MID_RIM = (RADIUS + HEAD) / 2;

function around(count: number, shape: string): string {
  return range(count)
    .map((index) => `<g transform="rotate(${(360 * index) / count})">${shape}</g>`)
    .join('');
}

function tack(radius: number): string {
  return `<circle cy="${-MID_RIM}" r="${radius + 0.7}" fill="#000" opacity="0.25"/>
    <circle cy="${-MID_RIM}" r="${radius}" fill="#1B1512"/>
    <circle cy="${-MID_RIM + 0.5}" r="${radius / 3.2}" fill="#A39A90"/>`;
}

/** One of the three commas of the mitsudomoe, the swirl painted on great drums. */
const COMMA = `<g fill="#3A2B22">
  <circle cy="-18.5" r="14.5"/>
  <path d="M 10 -29 C -1 -39 -26 -35 -34.6 -20 A 40 40 0 0 0 -7 39.4
    C -24 35 -35.5 20 -34 2 C -33 -12 -24 -24 -12 -24 Z"/>
</g>`;

const ROPE = `<path d="M -8 -97.5 L 0 -86.5 L 8 -97.5" fill="none" stroke="#F2652B" stroke-width="4"
    stroke-linecap="round" stroke-linejoin="round"/>
  <circle cy="-86.5" r="2.8" fill="#B23A10"/>`;

const STITCHES_AND_PATCH = `<circle r="70" fill="none" stroke="#A5844A" stroke-width="0.9"
    stroke-dasharray="3 2.5"/>
  <circle r="17" fill="#FFFAEC" stroke="#D8BF8C" stroke-width="0.8"/>`;

const DESIGNS: Record<DrumType, { rim: [inner: string, outer: string]; details: string }> = {
  taiko: { rim: ['#B5622B', '#6F2E12'], details: around(28, tack(2.9)) },
  odaiko: { rim: ['#5E2A1B', '#2A0F0A'], details: around(36, tack(2.7)) + around(3, COMMA) },
  shime: { rim: ['#45454C', '#1B1B1F'], details: around(10, ROPE) + STITCHES_AND_PATCH },
};

export function drumArtwork(drum: DrumType): string {
  const { rim, details } = DESIGNS[drum];
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-100 -100 200 200">
    <defs>
      <radialGradient id="${drum}-rim" cx="50%" cy="50%" r="50%">
        <stop offset="${HEAD_SHARE}" stop-color="${rim[0]}"/>
        <stop offset="1" stop-color="${rim[1]}"/>
      </radialGradient>
      <radialGradient id="hide" cx="50%" cy="44%" r="56%">
        <stop offset="0" stop-color="#FBF1D8"/>
        <stop offset="0.65" stop-color="#EFDCB0"/>
        <stop offset="1" stop-color="#D8BA80"/>
      </radialGradient>
    </defs>
    <circle r="${RADIUS}" fill="url(#${drum}-rim)"/>
    <circle r="${HEAD}" fill="url(#hide)"/>
    ${details}
  </svg>`;
}
