import type { ReactNode } from 'react';

import { ModeRoute } from '@/features/stage/mode-route';
import { VideoCard } from '@/features/video/video-card';

export default function VideoRoute(): ReactNode {
  return (
    <ModeRoute mode="video">
      <VideoCard />
    </ModeRoute>
  );
}
