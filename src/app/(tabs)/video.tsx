import type { ReactNode } from 'react';

import { useEnterMode } from '@/features/playback/use-enter';
import { VideoCard } from '@/features/video/video-card';

export default function VideoRoute(): ReactNode {
  useEnterMode('video');
  return <VideoCard />;
}
