import { IMPULSE, mixerWith, soundsOf, spikesIn } from '@test/support/mixing';

import { patternScore } from './patterns';
import { sum } from '../numbers';

const GRIDS = {
  straight: 'Xx xx xx xx',
  swing: 'X.x X.x X.x X.x',
  horse: 'X.xx X.xx X.xx X.xx',
  matsuri: 'X.xx x.X. X.xx x.X.',
  click: 'X x x x',
};
const CASES = Object.keys(GRIDS).flatMap((pattern) =>
  [40, 97, 133, 240].map((tempo) => [pattern, tempo]),
);

function writtenStrokes(pattern, tempo) {
  const steps = [...GRIDS[pattern].replaceAll(' ', '')];
  const stepFrames = (4 * 60 * 44_100) / tempo / steps.length;
  return steps.flatMap((step, index) =>
    step === '.' ? [] : [{ frame: index * stepFrames, level: step === 'X' ? 1 : 0.6 }],
  );
}

async function renderedSpikes(pattern, tempo) {
  const wav = await mixerWith(soundsOf([IMPULSE])).played(patternScore(pattern, tempo));
  return spikesIn(wav.channel());
}

test.each(CASES)('%s at %i BPM puts each stroke within a sample of its place', async (...args) => {
  const written = writtenStrokes(...args);

  const spikes = await renderedSpikes(...args);

  expect(spikes).toHaveLength(written.length);
  spikes.forEach(([frame], index) =>
    expect(Math.abs(frame - written[index].frame)).toBeLessThan(1),
  );
});

test.each(Object.keys(GRIDS))('%s accents the right strokes', async (pattern) => {
  const spikes = await renderedSpikes(pattern, 120);

  const levels = writtenStrokes(pattern, 120).map(({ level }) => level);
  expect(spikes.map(([, value]) => value / IMPULSE)).toEqual(levels);
});

test.each(CASES)('%s at %i BPM carries every tail over the bar line', async (pattern, tempo) => {
  const longSound = new Array(66_000).fill(100);

  const wav = await mixerWith(soundsOf(longSound)).played(patternScore(pattern, tempo));

  const wholeSounds = writtenStrokes(pattern, tempo).map(({ level }) => level * sum(longSound));
  expect(sum(wav.channel())).toBe(sum(wholeSounds));
});
