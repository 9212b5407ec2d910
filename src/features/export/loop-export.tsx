import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { loopScore } from '@/features/loop/scores';
import { nameOfDraft } from '@/features/loop/wording';
import { useAppSelector } from '@/store/hooks';

import { ExportProgress } from './export-progress';
import { ExportSheet } from './export-sheet';
import type { WavJob } from './export-wav';
import { wavFileName } from './file-name';

/** Exports one pass of the loop, with no questions. */
export function LoopExport(): ReactNode {
  const { t } = useTranslation();
  const draft = useAppSelector((state) => state.draft);
  const [job] = useState<WavJob>(() => ({
    passages: [{ score: loopScore(draft.loop), times: 1 }],
    fileName: wavFileName(nameOfDraft(t, draft)),
  }));
  return (
    <ExportSheet title={t('export.title')}>
      <ExportProgress job={job} />
    </ExportSheet>
  );
}
