import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Label } from '@/components/ui/label';
import { Segments } from '@/components/ui/segments';
import { useSheet } from '@/components/ui/use-sheet';
import { selectIsTaking } from '@/features/playback/slice';
import { settingsChanged } from '@/features/settings/slice';
import { QUANTISE_CHOICES } from '@/lib/rhythm/time';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function QuantiseButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const quantise = useAppSelector((state) => state.settings.quantise);
  const isTaking = useAppSelector(selectIsTaking);
  const [sheet, open] = useSheet();
  const name = t('loop.quantise');
  return (
    <>
      <IconButton
        icon={quantise === 'off' ? 'magnet-outline' : 'magnet'}
        tone={quantise === 'off' ? 'quiet' : 'don'}
        label={t('common.setting', { name, value: t(`loop.grids.${quantise}`) })}
        disabled={isTaking}
        onPress={open}
      />
      <BottomSheet title={name} {...sheet}>
        <Segments
          label={name}
          options={QUANTISE_CHOICES}
          value={quantise}
          nameOf={(choice) => t(`loop.grids.${choice}`)}
          onChange={(choice) => dispatch(settingsChanged({ quantise: choice }))}
        />
        <Label size="small" tone="quiet">
          {t('loop.quantiseNote')}
        </Label>
      </BottomSheet>
    </>
  );
}
