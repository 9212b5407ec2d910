import { type ReactNode, use, useRef } from 'react';
import type { ScrollView } from 'react-native-gesture-handler';

import { ButtonRow } from '@/components/ui/button-row';
import { CardSizeContext } from '@/components/ui/card-size';
import { ControlCard } from '@/components/ui/control-card';
import { SPACE } from '@/constants/metrics';

import { Lanes } from './lanes';
import { LoopHeader } from './loop-header';
import { LoopSettings } from './loop-settings';

/** Its children are the chips along its foot. */
export function LoopCard({ children }: { children: ReactNode }): ReactNode {
  const { height } = use(CardSizeContext);
  const card = useRef<ScrollView>(null);
  const reveal = (bottom: number): void =>
    card.current?.scrollTo({ y: Math.max(0, bottom + SPACE.sm - height) });
  return (
    <ControlCard ref={card}>
      <LoopHeader />
      <LoopSettings />
      <Lanes reveal={reveal} />
      <ButtonRow>{children}</ButtonRow>
    </ControlCard>
  );
}
