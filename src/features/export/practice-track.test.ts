import * as fc from 'fast-check';

import { RING_FRAMES } from '@/constants/drums';
import { BAR_COUNTS } from '@/features/loop/model';
import { countedInScore } from '@/features/loop/scores';
import { totalFrames } from '@/lib/audio/score';
import { IMPULSE, mixerWith, soundsOf, spikesIn } from '@test/support/mixing';
import { don, loopOf } from '@test/support/stored';
import { largestDifference } from '@test/support/wav';

import { mostRepeats, practicePassages } from './practice-track';

const SECOND = 44_100;

test('four clicks come first, and then each pass on its sample', async () => {
  const loop = loopOf({ bars: 1, taiko: [don(480)] });

  const wav = await mixerWith(soundsOf([IMPULSE])).exported(...practicePassages(loop, 3));

  expect(spikesIn(wav.channel()).map(([frame]) => frame / SECOND)).toEqual([
    0, 0.5, 1, 1.5, 2.5, 4.5, 6.5,
  ]);
});

// At 240 BPM a bar is shorter than the odaiko's ring.
test.each([97, 240].flatMap((tempo) => [1, 2, 5].map((repeats) => [repeats, tempo])))(
  '%i repeats at %i BPM, written in pieces, equal the same strokes mixed whole',
  async (repeats, tempo) => {
    const loop = loopOf({ bars: 1, tempo, backing: 'horse', odaiko: [don(0), don(1800)] });
    const counted = countedInScore(loop, repeats);
    const { exported } = mixerWith();

    const pieces = await exported(...practicePassages(loop, repeats));

    const whole = await exported({
      score: { ...counted, frames: counted.frames + RING_FRAMES },
      times: 1,
    });
    expect(largestDifference(pieces.channel(), whole.channel())).toBe(0);
  },
);

test('more repeats need no more mixing', () => {
  const loop = loopOf({ taiko: [don(0)] });
  const scoresFor = (repeats) => practicePassages(loop, repeats).map(({ score }) => score);

  expect(scoresFor(100)).toEqual(scoresFor(3));
});

test('the most repeats on offer are the most that fit in ten minutes', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...BAR_COUNTS),
      fc.integer({ min: 40, max: 240 }),
      (bars, tempo) => {
        const loop = loopOf({ bars, tempo });
        const fits = (repeats) => totalFrames(practicePassages(loop, repeats)) <= 600 * SECOND;
        expect([fits(mostRepeats(loop)), fits(mostRepeats(loop) + 1)]).toEqual([true, false]);
      },
    ),
  );
});
