import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useIsAnySheetOpen } from '@/components/ui/sheet-presence';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';
import { useServices } from '@/services/context';

/** Whether nothing lies over the drum screen: no sheet, keyboard, other screen or other app. */
export function useIsUncovered(): boolean {
  const { system } = useServices();
  const isFocused = useIsFocused();
  const isUnderSheet = useIsAnySheetOpen();
  const keyboardHeight = useKeyboardHeight();
  const [isInBackground, setIsInBackground] = useState(false);
  useEffect(
    () => system.onPhaseChange((phase) => setIsInBackground(phase === 'background')),
    [system],
  );
  return isFocused && !isUnderSheet && keyboardHeight === 0 && !isInBackground;
}
