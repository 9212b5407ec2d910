import { Slot } from 'expo-router';
import type { ReactNode } from 'react';

import { Stage } from '@/features/stage/stage';

export default function ModesLayout(): ReactNode {
  return <Stage card={<Slot />} />;
}
