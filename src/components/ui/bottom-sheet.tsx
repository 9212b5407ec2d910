import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Sheet } from 'tamagui';

import { WIDEST_CARD } from '@/constants/metrics';
import { useBackButton } from '@/hooks/use-back-button';
import { DOUBLE_TAP_MS, useJustChanged } from '@/hooks/use-just-changed';

import { SheetBody } from './sheet-body';
import { useCountAsOpenSheet } from './sheet-presence';
import { TouchShield } from './touch-shield';

const SLIDE_MS = DOUBLE_TAP_MS;

export type SheetProps = { isOpen: boolean; onClose: () => void };

type BottomSheetProps = SheetProps & {
  title: string;
  /** For a sheet that is a route of its own, and so already lies over the app. */
  isInline?: boolean;
  children: ReactNode;
};

/** Mounted only while it shows, since the drum screen has many and should stay light. */
export function BottomSheet(props: BottomSheetProps): ReactNode {
  const isSliding = useJustChanged(props.isOpen, false);
  if (!props.isOpen && !isSliding) return null;
  return (
    <>
      <SlidingSheet {...props} />
      {isSliding && <TouchShield />}
    </>
  );
}

function SlidingSheet({ isOpen, onClose, title, isInline, children }: BottomSheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const transition = useReducedMotion() ? '0ms' : (`${SLIDE_MS}ms` as const);
  useBackButton(isOpen, onClose);
  useCountAsOpenSheet(isOpen && !isInline);

  function close(): void {
    Keyboard.dismiss();
    onClose();
  }

  return (
    <Sheet
      modal={!isInline}
      open={isOpen}
      onOpenChange={(isNowOpen: boolean) => isNowOpen || close()}
      snapPointsMode="fit"
      dismissOnSnapToBottom
      disableRemoveScroll
      moveOnKeyboardChange
      transition={transition}
    >
      <Sheet.Overlay
        backgroundColor="$scrim"
        transition={transition}
        enterStyle={{ opacity: 0 }}
        exitStyle={{ opacity: 0 }}
      />
      <Sheet.Frame
        unstyled
        disableHideBottomOverflow
        width="100%"
        maxWidth={WIDEST_CARD}
        alignSelf="center"
      >
        <SheetBody title={title} insets={insets} isOpen={isOpen} onClose={close}>
          {children}
        </SheetBody>
      </Sheet.Frame>
    </Sheet>
  );
}
