import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { View, XStack } from 'tamagui';

import { Label } from '@/components/ui/label';
import { Touchable } from '@/components/ui/touchable';
import type { DrumType } from '@/constants/drums';
import { TOUCH_TARGET } from '@/constants/metrics';
import { HitMark } from '@/features/drum/hit-mark';
import { STROKES } from '@/features/loop/model';
import { StepLight } from '@/features/playback/step-light';
import { useHeardBeats } from '@/features/playback/use-heard-beats';
import { clamp, range } from '@/lib/numbers';
import { BEATS_PER_BAR } from '@/lib/rhythm/time';
import { useAppSelector } from '@/store/hooks';

import { cellsOf, type Part, stepsPerBar } from './cells';
import { kuchiShoga } from './kuchi-shoga';

const MARK_SIZE = 28;
const TALLEST_CELL = 96;
const CELL_SHARE_OF_WINDOW = 0.085;

type BarGridProps = { part: Part; drum: DrumType; bar: number; onPress: (step: number) => void };

/** One bar's cells, a beat to a row, each over its syllable. */
export function BarGrid({ part, drum, bar, onPress }: BarGridProps): ReactNode {
  const { t } = useTranslation();
  const heardBeats = useHeardBeats(useAppSelector((state) => state.draft.loop.tempo));
  const height = clamp(
    useWindowDimensions().height * CELL_SHARE_OF_WINDOW,
    TOUCH_TARGET,
    TALLEST_CELL,
  );
  const cells = cellsOf(part);
  const syllables = kuchiShoga(cells, part.grid, drum);
  const stepsPerBeat = stepsPerBar(part.grid) / BEATS_PER_BAR;
  const light = { heardBeats, stepsPerBeat, loopBeats: part.bars * BEATS_PER_BAR };

  function renderCell(beat: number, place: number): ReactNode {
    const step = (bar * BEATS_PER_BAR + beat) * stepsPerBeat + place;
    const cell = cells[step];
    const syllable = syllables[step];
    const said = syllable ? t(`syllables.${syllable}`) : undefined;
    return (
      <Touchable
        key={place}
        label={t('steps.cell', { beat: beat + 1, step: place + 1, cell: t(`steps.cells.${cell}`) })}
        hint={said}
        onPress={() => onPress(step)}
        style={{ flex: 1 }}
      >
        <View
          height={height}
          alignItems="center"
          justifyContent="center"
          borderRadius="$tile"
          backgroundColor="$well"
        >
          <StepLight step={step} {...light} />
          {cell !== 'rest' && <HitMark {...STROKES[cell]} size={MARK_SIZE} />}
        </View>
        <Label size="small" tone="quiet" textAlign="center" marginBottom="$xs">
          {said ?? ' '}
        </Label>
      </Touchable>
    );
  }

  return range(BEATS_PER_BAR).map((beat) => (
    <XStack key={beat} gap="$sm">
      <View height={height} minWidth={12} justifyContent="center" aria-hidden>
        <Label tone="quiet">{beat + 1}</Label>
      </View>
      {range(stepsPerBeat).map((place) => renderCell(beat, place))}
    </XStack>
  ));
}
