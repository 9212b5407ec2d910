import { useRouter } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Label } from '@/components/ui/label';
import { Touchable } from '@/components/ui/touchable';
import { VolumeSlider } from '@/components/ui/volume-slider';
import { SPACE } from '@/constants/metrics';
import { selectIsTaking } from '@/features/playback/slice';
import { settingsChanged } from '@/features/settings/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { trackEdited } from '../draft-slice';
import { recordTake } from '../recording';
import { LaneButtons } from './lane-buttons';
import { LaneMenu } from './lane-menu';
import { Timeline, type TimelineView } from '../timeline/timeline';

const NAME_WIDTH = 82;

export type LaneProps = TimelineView & {
  /** Scrolls the card until this distance down its content is in view. */
  reveal: (bottom: number) => void;
};

export function Lane({ reveal, ...view }: LaneProps): ReactNode {
  const { drum } = view;
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const volume = useAppSelector((state) => state.draft.loop.tracks[drum].volume);
  const isSelected = useAppSelector((state) => state.settings.currentDrum === drum);
  const isTaking = useAppSelector(selectIsTaking);
  const bottom = useRef(0);
  const name = t(`drums.${drum}`);
  const select = (): void => void dispatch(settingsChanged({ currentDrum: drum }));

  function record(): void {
    dispatch(recordTake(drum));
    reveal(bottom.current);
  }

  function editSteps(): void {
    select();
    router.navigate('/steps');
  }

  return (
    <YStack
      onLayout={({ nativeEvent: { layout } }) => (bottom.current = layout.y + layout.height)}
      flexGrow={1}
      marginHorizontal={-SPACE.sm}
      paddingLeft="$sm"
      borderRadius="$row"
      backgroundColor={isSelected ? '$donTint' : 'transparent'}
    >
      <XStack flexWrap="wrap" justifyContent="flex-end">
        <Touchable
          role="radio"
          label={t('lane.select', { drum: name })}
          isOn={isSelected}
          disabled={isTaking}
          onPress={select}
          style={{ minWidth: NAME_WIDTH, justifyContent: 'center' }}
        >
          <Label size="small" bold tone={isSelected ? 'don' : 'ink'}>
            {name}
          </Label>
        </Touchable>
        <VolumeSlider
          label={t('lane.volume', { drum: name })}
          volume={volume}
          disabled={isTaking}
          onChange={(newVolume) => dispatch(trackEdited({ drum, volume: newVolume }))}
        />
        <LaneButtons drum={drum} isRecording={isTaking && isSelected} onRecord={record} />
      </XStack>
      <XStack flexGrow={1} alignItems="center">
        <Timeline {...view} onPress={editSteps} />
        <LaneMenu drum={drum} onEditSteps={editSteps} />
      </XStack>
    </YStack>
  );
}
