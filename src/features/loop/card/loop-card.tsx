import type { ReactNode } from 'react';

import { ButtonRow } from '@/components/ui/button-row';
import { ControlCard } from '@/components/ui/control-card';

import { Lanes } from './lanes';
import { LoopHeader } from './loop-header';
import { LoopSettings } from './loop-settings';

/** Its children are the chips along its foot. */
export function LoopCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <ControlCard>
      <LoopHeader />
      <LoopSettings />
      <Lanes />
      <ButtonRow>{children}</ButtonRow>
    </ControlCard>
  );
}
