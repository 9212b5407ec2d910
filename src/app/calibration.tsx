import type { ReactNode } from 'react';

import { CalibrationPage } from '@/features/calibration/calibration-page';
import { useEnterInSilence } from '@/features/playback/use-enter-in-silence';

export default function CalibrationRoute(): ReactNode {
  useEnterInSilence();
  return <CalibrationPage />;
}
