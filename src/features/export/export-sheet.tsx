import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { selectLoop } from '@/features/loop/draft-slice';
import { loopScore } from '@/features/loop/scores';
import { useGoBack } from '@/hooks/use-go-back';
import { audibleStrokes } from '@/lib/audio/score';
import { useAppSelector } from '@/store/hooks';

/** The sheet around either kind of export. A silent loop gets a message in place of a file. */
export function ExportSheet({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isSilent = audibleStrokes(loopScore(useAppSelector(selectLoop))).length === 0;
  return (
    <BottomSheet title={title} isOpen isInline onClose={goBack}>
      {isSilent ? <EmptyState icon="volume-mute-outline" message={t('export.silent')} /> : children}
    </BottomSheet>
  );
}
