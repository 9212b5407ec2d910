import type { ReactNode } from 'react';

import { useEnterInSilence } from '@/features/playback/use-enter-in-silence';
import { ProjectsPage } from '@/features/projects/projects-page';

export default function ProjectsRoute(): ReactNode {
  useEnterInSilence();
  return <ProjectsPage />;
}
