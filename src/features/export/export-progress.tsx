import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { AlertText } from '@/components/ui/alert-text';
import { ButtonRow } from '@/components/ui/button-row';
import { Chip } from '@/components/ui/chip';
import { FillBar } from '@/components/ui/fill-bar';
import { Label } from '@/components/ui/label';
import { IconTile } from '@/components/ui/list-row';
import { useGoBack } from '@/hooks/use-go-back';
import { totalFrames } from '@/lib/audio/score';
import { formatDuration } from '@/lib/format';
import { framesToMs } from '@/lib/rhythm/time';

import type { WavJob } from './export-wav';
import { useExport } from './use-export';

export function ExportProgress({ job }: { job: WavJob }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { progress, result, share, retry } = useExport(job);
  const file = typeof result === 'object' ? result : null;
  const duration = formatDuration(framesToMs(totalFrames(job.passages)));
  return (
    <>
      <XStack alignItems="center" gap={12}>
        <IconTile icon={file ? 'checkmark' : 'document-outline'} isCurrent={file !== null} />
        <YStack flex={1}>
          <Label bold numberOfLines={2}>
            {job.fileName}
          </Label>
          <Label size="small" tone="quiet">
            {t('export.format', { duration })}
          </Label>
        </YStack>
      </XStack>
      {result === 'failed' ? (
        <AlertText tone="don">{t('export.failed')}</AlertText>
      ) : (
        <ProgressRow percent={Math.floor(progress * 100)} />
      )}
      <ButtonRow>
        <Chip label={t(file ? 'common.done' : 'common.cancel')} onPress={goBack} grows />
        {(result === 'failed' || result === 'cancelled') && (
          <Chip label={t('common.tryAgain')} onPress={retry} isTinted grows />
        )}
        {file && (
          <Chip
            icon="share-outline"
            label={t('export.share')}
            onPress={() => share(file.uri)}
            isTinted
            grows
          />
        )}
      </ButtonRow>
    </>
  );
}

function ProgressRow({ percent }: { percent: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <XStack alignItems="center">
      <View
        accessible
        role="progressbar"
        aria-label={t('export.progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={{ flex: 1 }}
      >
        <FillBar share={percent / 100} />
      </View>
      <Label size="small" tone="quiet" minWidth="$touch" textAlign="right">
        {percent}%
      </Label>
    </XStack>
  );
}
