import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { XStack } from 'tamagui';

import { ButtonRow } from '@/components/ui/button-row';
import { ChipGroup } from '@/components/ui/chip-group';
import { Label } from '@/components/ui/label';
import { SheetChip } from '@/components/ui/sheet-chip';
import { VolumeRow } from '@/components/ui/volume-slider';
import { selectIsTaking } from '@/features/playback/slice';
import { TempoControl } from '@/features/tempo/tempo-control';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { loopEdited } from '../draft-slice';
import { BACKINGS, BAR_COUNTS, type Loop } from '../model';
import { lengthInBars } from '../wording';

/** The loop's length, tempo and backing. */
export function LoopSettings(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // Without the tracks, so that a recorded hit does not render this.
  const loop = useAppSelector((state) => ({ ...state.draft.loop, tracks: null }), shallowEqual);
  const chip = { disabled: useAppSelector(selectIsTaking), grows: true };
  const edit = (changes: Partial<Loop>): void => void dispatch(loopEdited(changes));
  return (
    <ButtonRow>
      <SheetChip name={t('loop.length')} value={lengthInBars(t, loop.bars)} {...chip}>
        <ChipGroup
          label={t('loop.length')}
          options={BAR_COUNTS}
          value={loop.bars}
          nameOf={(bars) => lengthInBars(t, bars)}
          onChange={(bars) => edit({ bars })}
        />
        <Label size="small" tone="quiet">
          {t('loop.lengthNote')}
        </Label>
      </SheetChip>

      <SheetChip name={t('tempo.label')} value={t('tempo.value', { tempo: loop.tempo })} {...chip}>
        <XStack justifyContent="center">
          <TempoControl tempo={loop.tempo} onChange={(tempo) => edit({ tempo })} />
        </XStack>
      </SheetChip>

      <SheetChip
        name={t('loop.backing')}
        value={loop.backing === 'none' ? t('loop.noBacking') : t(`patterns.${loop.backing}`)}
        {...chip}
      >
        <ChipGroup
          label={t('loop.backing')}
          options={BACKINGS}
          value={loop.backing}
          nameOf={(backing) => t(`patterns.${backing}`)}
          onChange={(backing) => edit({ backing })}
        />
        <VolumeRow
          caption={t('modes.jiuchi')}
          label={t('loop.backingVolume')}
          volume={loop.backingVolume}
          disabled={loop.backing === 'none'}
          onChange={(backingVolume) => edit({ backingVolume })}
        />
      </SheetChip>
    </ButtonRow>
  );
}
