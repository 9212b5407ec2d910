import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { StepEditor } from '@/features/steps/step-editor';
import { useAppSelector } from '@/store/hooks';

export default function StepsRoute(): ReactNode {
  // The loop plays on when this closes, so what lies behind it must be able to stop it.
  const isOverLoop = useAppSelector((state) => state.playback.mode === 'loop');
  return isOverLoop ? <StepEditor /> : <Redirect href="/loop" />;
}
