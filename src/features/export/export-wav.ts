import { nanoid } from '@reduxjs/toolkit';

import { claimPlayback, stopPlayback } from '@/features/playback/controller';
import { stateReached } from '@/features/playback/slice';
import type { Passage } from '@/services/engine';
import type { AppThunk } from '@/store';

/** Emptied at the next launch, because whoever receives a file may read it well after the share. */
export const EXPORT_FOLDER = 'exports';

export type WavJob = { passages: Passage[]; fileName: string };

export type ExportResult = { uri: string } | 'cancelled' | 'failed';

export function exportWav(
  { passages, fileName }: WavJob,
  onProgress: (share: number) => void,
): AppThunk<Promise<ExportResult>> {
  return async (dispatch, _, { cache, mixer }) => {
    const signal = dispatch(claimPlayback('export'));
    dispatch(stateReached('exporting'));
    // A folder of its own, so that it never replaces an earlier export that is still being read.
    const path = `${EXPORT_FOLDER}/${nanoid()}/${fileName}`;
    const result = await mixer.writeForExport(passages, path, signal, onProgress).then(
      () => ({ uri: cache.uri(path) }),
      () => 'failed' as const,
    );
    if (signal.aborted) return 'cancelled';
    dispatch(stopPlayback());
    return result;
  };
}
