import { type ReactNode, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { CardSizeContext } from '@/components/ui/card-size';
import { Chip } from '@/components/ui/chip';
import { FloatingCard } from '@/components/ui/control-card';
import { TOUCH_TARGET } from '@/constants/metrics';
import type { Practice } from '@/features/play-along/practice';
import { RepeatChip } from '@/features/play-along/repeat-chip';
import { SpeedChip } from '@/features/play-along/speed-chip';
import { stopPlayback } from '@/features/playback/controller';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { nameOfLink, type VideoLink, videos } from './collection';
import { LinkField } from './link-field';
import { LinkList } from './link-list';
import { selectChosenLink, selectVideoTurn } from './links';
import { listOpened, selectVideoPosition } from './slice';

export function VideoCard(): ReactNode {
  const dispatch = useAppDispatch();
  const link = useAppSelector(selectChosenLink);
  const turn = useAppSelector(selectVideoTurn);
  // Where the player has the list's room, one row is all that is left.
  const isOneRow = use(CardSizeContext).height < 2 * TOUCH_TARGET;
  // Kept here, so that it outlasts a turn of the screen that leaves no room for the field.
  const [pastedText, setPastedText] = useState('');
  useEffect(() => void dispatch(videos.read()), [dispatch]);

  if (link && isOneRow) {
    return (
      <PracticeRow link={link}>
        <ListChip link={link} />
      </PracticeRow>
    );
  }
  return (
    <FloatingCard flex={1} padding="$sm" gap="$xs">
      <LinkField text={pastedText} setText={setPastedText} />
      <LinkList />
      {link && turn === 'player' && <PracticeRow link={link} />}
    </FloatingCard>
  );
}

function PracticeRow({ link, children }: { link: VideoLink; children?: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const rates = useAppSelector((state) => state.video.player.rates);
  const practise = (practice: Practice): void => void dispatch(videos.put({ ...link, practice }));
  return (
    <XStack justifyContent="center" gap="$xs">
      {children}
      <SpeedChip practice={link.practice} rates={rates ?? []} onChange={practise} />
      <RepeatChip
        practice={link.practice}
        selectPositionMs={selectVideoPosition}
        onChange={practise}
      />
    </XStack>
  );
}

function ListChip({ link }: { link: VideoLink }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const value = nameOfLink(t, link);

  function openList(): void {
    dispatch(stopPlayback());
    dispatch(listOpened());
  }

  return (
    <XStack flex={1}>
      <Chip
        label={t('common.setting', { name: t('video.list'), value })}
        text={value}
        onPress={openList}
        opensSheet
        grows
      />
    </XStack>
  );
}
