import { Stack, useSegments } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsAnySheetOpen } from '@/components/ui/sheet-presence';
import { TouchShield } from '@/components/ui/touch-shield';
import { NoticeToast } from '@/features/notices/notice-toast';
import { useColours } from '@/hooks/use-colours';
import { useJustChanged } from '@/hooks/use-just-changed';

/** A route that draws only a sheet, over the screen that opened it. */
const SHEET_ROUTE = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function AppStack(): ReactNode {
  const { page } = useColours();
  const isUnderSheet = useIsAnySheetOpen();
  const [screen] = useSegments();
  const isScreenNew = useJustChanged(screen);
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    // Were it collapsable, each change of `aria-hidden` would move the stack to
    // another native parent.
    <View collapsable={false} aria-hidden={isUnderSheet} style={{ flex: 1, backgroundColor: page }}>
      <StatusBar style="auto" />
      <Stack
        screenOptions={{
          headerShown: false,
          animation,
          // iOS would take a drag on a slider for a swipe back.
          fullScreenGestureEnabled: false,
          contentStyle: { backgroundColor: page },
        }}
      >
        {/* A link to a mode returns to the one drum screen, and does not stack a second. */}
        <Stack.Screen name="(tabs)" dangerouslySingular />
        <Stack.Screen name="export" options={SHEET_ROUTE} />
        <Stack.Screen name="practice-track" options={SHEET_ROUTE} />
      </Stack>
      {isScreenNew && <TouchShield />}
      <NoticeToast />
    </View>
  );
}
