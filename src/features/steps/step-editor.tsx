import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native-gesture-handler';
import { XStack } from 'tamagui';

import { ButtonRow } from '@/components/ui/button-row';
import { FloatingCard } from '@/components/ui/control-card';
import { Page } from '@/components/ui/page';
import { Segments } from '@/components/ui/segments';
import { SheetChip } from '@/components/ui/sheet-chip';
import { Workbench } from '@/components/ui/workbench';
import { TOUCH_TARGET } from '@/constants/metrics';
import { playLoop } from '@/features/loop/playback';
import { PlayStopButton } from '@/features/playback/play-stop-button';
import { type Grid, GRIDS } from '@/lib/rhythm/time';
import type { RootState } from '@/store';
import { useAppSelector } from '@/store/hooks';

import { BarGrid } from './bar-grid';
import { BarPager } from './bar-pager';
import { type Cell, CELLS } from './cells';
import { CopyBarChip } from './copy-bar-chip';
import { usePartEditing } from './use-part-editing';
import { useShownBar } from './use-shown-bar';

function selectLikelyGrid({ draft, settings }: RootState): Grid {
  if (settings.quantise !== 'off') return settings.quantise;
  return draft.loop.backing === 'swing' ? 'triplets' : 'sixteenths';
}

/** Edits the selected lane, one bar at a time. */
export function StepEditor(): ReactNode {
  const { t } = useTranslation();
  const drum = useAppSelector((state) => state.settings.currentDrum);
  const [grid, setGrid] = useState(useAppSelector(selectLikelyGrid));
  const [pen, setPen] = useState<Cell>('don');
  const [bar, holdBar] = useShownBar();
  const { part, write, copy } = usePartEditing(drum, grid);
  const nameOfGrid = (option: Grid): string => t(`loop.grids.${option}`);

  function writeWithPen(step: number): void {
    write(step, pen);
    holdBar(bar);
  }

  const tools = (
    <>
      <Segments
        label={t('steps.pen')}
        options={CELLS}
        value={pen}
        nameOf={(cell) => t(`steps.cells.${cell}`)}
        onChange={setPen}
      />
      <XStack alignItems="center" gap="$sm">
        <ButtonRow flex={1}>
          <SheetChip name={t('steps.grid')} value={nameOfGrid(grid)} grows>
            <Segments
              label={t('steps.grid')}
              options={GRIDS}
              value={grid}
              nameOf={nameOfGrid}
              onChange={setGrid}
            />
          </SheetChip>
          <CopyBarChip bar={bar} bars={part.bars} onOpen={() => holdBar(bar)} onCopy={copy} />
        </ButtonRow>
        <PlayStopButton play={playLoop} size={TOUCH_TARGET} />
      </XStack>
    </>
  );

  return (
    <Page title={t('steps.title', { drum: t(`drums.${drum}`) })}>
      <Workbench tools={tools}>
        <FloatingCard flexShrink={1} paddingHorizontal="$md" paddingVertical="$sm" gap="$xs">
          <BarPager bar={bar} bars={part.bars} onChange={holdBar} />
          <ScrollView alwaysBounceVertical={false}>
            <BarGrid part={part} drum={drum} bar={bar} onPress={writeWithPen} />
          </ScrollView>
        </FloatingCard>
      </Workbench>
    </Page>
  );
}
