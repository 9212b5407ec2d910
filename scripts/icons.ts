// Draws the app's icons and splash screens from the odaiko's artwork.
import { mkdirSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { COLOURS } from '@/constants/colours';
import { drumArtwork } from '@/features/drum/artwork';

const FOLDER = 'assets/images';
const SIDE = 1024;

/** Android may mask an adaptive icon down to a circle of 61% of its side. */
const ADAPTIVE_SHARE = 0.54;
/** Android masks a splash image to a circle of two thirds of its side. */
const SPLASH_SHARE = 0.6;

function drum(share: number): string {
  const place = (SIDE * (1 - share)) / 2;
  const size = SIDE * share;
  return `<svg x="${place}" y="${place}" width="${size}" height="${size}">${drumArtwork('odaiko')}</svg>`;
}

const GROUND = `<rect width="100%" height="100%" fill="${COLOURS.light.don}"/>`;

/** Keeps the dark parts and clears the hide, for the launcher to tint. */
const silhouette = (shape: string): string => `
  <filter id="dark-parts" color-interpolation-filters="sRGB">
    <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  0 -4 0 2.2 0"/>
  </filter>
  <g filter="url(#dark-parts)">${shape}</g>`;

/** The ring keeps the dark rim from sinking into a dark page. */
const splash = (ring: string): string =>
  `<circle cx="50%" cy="50%" r="${SIDE * (SPLASH_SHARE / 2 + 0.02)}" fill="${ring}"/>${drum(SPLASH_SHARE)}`;

const IMAGES = {
  icon: GROUND + drum(0.8),
  'adaptive-icon': drum(ADAPTIVE_SHARE),
  'monochrome-icon': silhouette(drum(ADAPTIVE_SHARE)),
  'splash-light': splash(COLOURS.light.don),
  'splash-dark': splash(COLOURS.dark.don),
};

mkdirSync(FOLDER, { recursive: true });
for (const [name, content] of Object.entries(IMAGES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">${content}</svg>`;
  writeFileSync(`${FOLDER}/${name}.png`, new Resvg(svg).render().asPng());
}
