import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import { MoreButton } from '@/components/ui/more-button';
import { useSheet } from '@/components/ui/use-sheet';
import type { DrumType } from '@/constants/drums';
import { selectIsTaking } from '@/features/playback/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { trackCleared } from '../draft-slice';

type LaneMenuProps = { drum: DrumType; onEditSteps: () => void };

export function LaneMenu({ drum, onEditSteps }: LaneMenuProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isTaking = useAppSelector(selectIsTaking);
  const [sheet, open] = useSheet();
  const name = t(`drums.${drum}`);
  return (
    <>
      <MoreButton name={name} disabled={isTaking} onPress={open} />
      <ActionSheet
        title={name}
        {...sheet}
        actions={[
          { icon: 'grid-outline', label: t('lane.editSteps'), onPress: onEditSteps },
          {
            icon: 'trash-outline',
            tone: 'don',
            label: t('lane.clear'),
            detail: t('lane.clearNote'),
            onPress: () => dispatch(trackCleared(drum)),
          },
        ]}
      />
    </>
  );
}
