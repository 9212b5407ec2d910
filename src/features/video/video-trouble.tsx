import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import type { VideoFailure } from '@/services/video';
import { useAppDispatch } from '@/store/hooks';

import { playerReported } from './slice';

export function VideoTrouble({ trouble }: { trouble: VideoFailure | 'offline' }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  return (
    <EmptyState
      icon={trouble === 'offline' ? 'cloud-offline-outline' : 'videocam-off-outline'}
      message={t(`video.troubles.${trouble}`)}
    >
      <XStack gap="$sm">
        <Chip label={t('video.useBacking')} isTinted onPress={() => router.replace('/backing')} />
        {trouble === 'broken' && (
          <IconButton
            icon="refresh"
            ground="well"
            label={t('common.tryAgain')}
            onPress={() => dispatch(playerReported({ failure: null }))}
          />
        )}
      </XStack>
    </EmptyState>
  );
}
