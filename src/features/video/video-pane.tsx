import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'tamagui';

import { FloatingCard } from '@/components/ui/control-card';
import { EmptyState } from '@/components/ui/empty-state';
import { useAppSelector } from '@/store/hooks';

import { LinkedPlayer } from './linked-player';
import { selectChosenLink } from './links';
import { VideoTrouble } from './video-trouble';

/** The player's place on the drum screen: the video, or why there is none. */
export function VideoPane({ isOnScreen }: { isOnScreen: boolean }): ReactNode {
  const { t } = useTranslation();
  const link = useAppSelector(selectChosenLink);
  const hasLinks = useAppSelector((state) => state.videos.items.length > 0);
  // A video that is playing rides out a gap in the network on what it has buffered.
  const trouble = useAppSelector(({ video, playback }) =>
    video.isOnline || playback.state === 'playing' ? video.player.failure : 'offline',
  );

  if (link && !trouble) {
    return (
      <View flex={1} testID="video-player" backgroundColor="black">
        <LinkedPlayer key={`${link.id} ${link.startSeconds}`} link={link} isOnScreen={isOnScreen} />
      </View>
    );
  }
  return (
    <FloatingCard flex={1}>
      {trouble ? (
        <VideoTrouble trouble={trouble} />
      ) : (
        <EmptyState
          icon="play-circle-outline"
          message={t(hasLinks ? 'video.chooseHint' : 'video.placeholder')}
        />
      )}
    </FloatingCard>
  );
}
