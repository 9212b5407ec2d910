import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Label } from '@/components/ui/label';
import { SteppedSlider } from '@/components/ui/stepped-slider';
import { TouchShield } from '@/components/ui/touch-shield';
import { DRUMS } from '@/constants/drums';
import { nameOfDraft } from '@/features/loop/wording';
import { useJustChanged } from '@/hooks/use-just-changed';
import { totalFrames } from '@/lib/audio/score';
import { formatDuration } from '@/lib/format';
import { framesToMs } from '@/lib/rhythm/time';
import { useAppSelector } from '@/store/hooks';

import { ExportProgress } from './export-progress';
import { ExportSheet } from './export-sheet';
import type { WavJob } from './export-wav';
import { wavFileName } from './file-name';
import { mostRepeats, practicePassages } from './practice-track';

/** Even the longest loop fits this many. */
const SUGGESTED_REPEATS = 4;

export function PracticeTrackExport(): ReactNode {
  const { t } = useTranslation();
  const [job, setJob] = useState<WavJob | null>(null);
  const hasJustBegun = useJustChanged(job);
  return (
    <ExportSheet title={t('practiceTrack.title')}>
      {job ? <ExportProgress job={job} /> : <RepeatsForm onSubmit={setJob} />}
      {hasJustBegun && <TouchShield />}
    </ExportSheet>
  );
}

function RepeatsForm({ onSubmit }: { onSubmit: (job: WavJob) => void }): ReactNode {
  const { t } = useTranslation();
  const draft = useAppSelector((state) => state.draft);
  const [repeats, setRepeats] = useState(SUGGESTED_REPEATS);
  const drums = DRUMS.filter((drum) => draft.loop.tracks[drum].muted)
    .map((drum) => t(`drums.${drum}`))
    .join(t('practiceTrack.separator'));
  const name = nameOfDraft(t, draft);
  const fileName = wavFileName(
    drums
      ? t('practiceTrack.fileNameWithout', { name, drums })
      : t('practiceTrack.fileName', { name }),
  );

  function describe(count: number): string {
    const frames = totalFrames(practicePassages(draft.loop, count));
    return t('practiceTrack.summary', {
      repeats: count,
      duration: formatDuration(framesToMs(frames)),
    });
  }

  return (
    <>
      <Label size="small" tone="quiet">
        {t('practiceTrack.note')}
      </Label>
      {drums !== '' && (
        <Label size="small" bold>
          {t('practiceTrack.without', { drums })}
        </Label>
      )}

      <SteppedSlider
        label={t('practiceTrack.repeats')}
        value={repeats}
        min={1}
        max={mostRepeats(draft.loop)}
        step={1}
        textOf={describe}
        onChange={setRepeats}
      />
      <Chip
        label={t('practiceTrack.make')}
        isTinted
        onPress={() => onSubmit({ passages: practicePassages(draft.loop, repeats), fileName })}
      />
    </>
  );
}
