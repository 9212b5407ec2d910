import { type Hit, type Loop, STROKES, type Track, trackOf } from '@/features/loop/model';
import { TICKS_PER_STEP } from '@/lib/rhythm/time';
const LETTERS: Record<string, Omit<Hit, 'tick'>> = {
  D: STROKES.don,
  d: STROKES.soft,
  K: STROKES.ka,
};

/** A part written in sixteenths: D is Don, d a soft Don, K is Ka and a dot a rest. */
function part(notation: string): Track {
  const steps = [...notation.replace(/[ |]/g, '')];
  return trackOf(
    steps.flatMap((step, index) =>
      step === '.' ? [] : { tick: index * TICKS_PER_STEP.sixteenths, ...LETTERS[step] },
    ),
  );
}

// prettier-ignore
export const EXAMPLES: { id: 'lanterns' | 'gallop'; loop: Loop }[] = [
  {
    // A stroll: the taiko calls, the odaiko answers in its gaps, and the shime fills the off-beats.
    id: 'lanterns',
    loop: {
      bars: 4, tempo: 96, backing: 'matsuri', backingVolume: 0.5,
      tracks: {
        taiko:  part('D... D.dd D.K. K... | D.dD ..D. ..KK K... | D... D.dd D.K. K..K | D.DD .dD. D... K.K.'),
        odaiko: part('D... .... .... ..D. | .... D... D... ..d. | D... .... .... ..D. | .... D... D... ..K.'),
        shime:  part('..K. .... .K.K .... | .K.. .K.K .... .dDd | ..K. .... .K.K .d.. | .K.. ...K ..dd .D.D'),
      },
    },
  },
  {
    // A three-three-two figure passes from taiko to odaiko, then all three race to one last beat.
    id: 'gallop',
    loop: {
      bars: 4, tempo: 126, backing: 'horse', backingVolume: 0.5,
      tracks: {
        taiko:  part('D..D ..D. .... K.K. | D..D ..D. .... .... | D.dd D.dd D.D. .... | D.D. .D.D dddd D...'),
        odaiko: part('D... .... D... .... | .... .... D..D ..D. | D... .... .... D.d. | D... D... .... D.K.'),
        shime:  part('.... K... .K.K .... | ..K. K... .... DD.d | .K.. .K.. .K.K .KK. | .K.K ..K. .... D.dd'),
      },
    },
  },
];
