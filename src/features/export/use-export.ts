import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { noticeShown } from '@/features/notices/slice';
import { stopSource } from '@/features/playback/controller';
import { useServices } from '@/services/context';
import { useAppDispatch } from '@/store/hooks';

import { type ExportResult, exportWav, type WavJob } from './export-wav';

type Export = {
  /** From 0 to 1. */
  progress: number;
  /** Null while the file is being written. */
  result: ExportResult | null;
  share(uri: string): Promise<void>;
  retry(): void;
};

/** Writes the job's file and opens the share sheet. Unmounting cancels it. */
export function useExport(job: WavJob): Export {
  const { sharing } = useServices();
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState(0);
  const [result, setResult] = useState<ExportResult | null>(null);
  const [attempt, setAttempt] = useState(0);
  const isSharing = useRef(false);

  async function share(uri: string): Promise<void> {
    // The system refuses a second share sheet while one is open.
    if (isSharing.current) return;
    isSharing.current = true;
    await sharing
      .shareWav(uri, job.fileName)
      .catch(() => dispatch(noticeShown({ message: 'shareFailed' })));
    isSharing.current = false;
  }

  const finish = useEffectEvent((outcome: ExportResult) => {
    setResult(outcome);
    if (typeof outcome === 'string') return;
    setProgress(1);
    void share(outcome.uri);
  });

  useEffect(() => {
    void dispatch(exportWav(job, setProgress)).then((outcome) => finish(outcome));
    return () => dispatch(stopSource('export'));
  }, [job, attempt, dispatch]);

  return {
    progress,
    result,
    share,
    retry() {
      setProgress(0);
      setResult(null);
      setAttempt(attempt + 1);
    },
  };
}
