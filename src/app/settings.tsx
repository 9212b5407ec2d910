import type { ReactNode } from 'react';

import { useEnterInSilence } from '@/features/playback/use-enter-in-silence';
import { SettingsPage } from '@/features/settings/settings-page';

export default function SettingsRoute(): ReactNode {
  useEnterInSilence();
  return <SettingsPage />;
}
