import type { ReactNode } from 'react';

import { PracticeTrackExport } from '@/features/export/practice-track-export';
import { useEnterInSilence } from '@/features/playback/use-enter-in-silence';

export default function PracticeTrackRoute(): ReactNode {
  useEnterInSilence();
  return <PracticeTrackExport />;
}
