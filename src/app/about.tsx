import type { ReactNode } from 'react';

import { AboutPage } from '@/features/about/about-page';
import { useEnterInSilence } from '@/features/playback/use-enter-in-silence';

export default function AboutRoute(): ReactNode {
  useEnterInSilence();
  return <AboutPage />;
}
