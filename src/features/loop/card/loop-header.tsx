import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { useIsCardNarrow } from '@/components/ui/card-size';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Label } from '@/components/ui/label';
import { TOUCH_TARGET } from '@/constants/metrics';
import { PlayStopButton } from '@/features/playback/play-stop-button';
import { selectIsTaking } from '@/features/playback/slice';
import type { RootState } from '@/store';
import { useAppSelector } from '@/store/hooks';

import { playLoop } from '../playback';
import { useTakeProgress } from '../use-heard-page';
import { nameOfDraft } from '../wording';
import { QuantiseButton } from './quantise-button';

function selectStatus({
  draft,
  hasUnstoredWork,
}: RootState): 'unstored' | 'edited' | 'fresh' | 'saved' {
  if (hasUnstoredWork) return 'unstored';
  if (draft.isEdited) return 'edited';
  return draft.sourceId === null ? 'fresh' : 'saved';
}

export function LoopHeader(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isNarrow = useIsCardNarrow();
  const name = useAppSelector((state) => nameOfDraft(t, state.draft));
  const status = useAppSelector(selectStatus);
  const isTaking = useAppSelector(selectIsTaking);
  const projects = {
    label: t('projects.title'),
    disabled: isTaking,
    onPress: () => router.navigate('/projects'),
  };
  return (
    <XStack alignItems="center">
      <PlayStopButton play={playLoop} size={TOUCH_TARGET} />
      <YStack flex={1} marginLeft="$sm">
        <Label bold numberOfLines={1}>
          {name}
        </Label>
        {isTaking ? (
          <TakeStatus />
        ) : (
          <Label size="micro" tone={status === 'unstored' ? 'don' : 'quiet'}>
            {t(`loop.status.${status}`)}
          </Label>
        )}
      </YStack>
      <QuantiseButton />
      {isNarrow ? (
        <IconButton icon="folder-open-outline" ground="well" {...projects} />
      ) : (
        <Chip {...projects} />
      )}
    </XStack>
  );
}

function TakeStatus(): ReactNode {
  const { t } = useTranslation();
  const progress = useTakeProgress();
  return (
    <Label size="micro" tone="don" bold>
      {t('take.progress', progress)}
    </Label>
  );
}
