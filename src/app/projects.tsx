import type { ReactNode } from 'react';

import { useEnterInSilence } from '@/features/playback/use-enter';
import { ProjectsScreen } from '@/features/projects/projects-screen';

export default function ProjectsRoute(): ReactNode {
  useEnterInSilence();
  return <ProjectsScreen />;
}
