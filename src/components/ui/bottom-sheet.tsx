import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Sheet, View, XStack, YStack } from 'tamagui';

import { SPACE, WIDEST_CARD } from '@/constants/metrics';
import { useBackButton } from '@/hooks/use-back-button';

import { IconButton } from './icon-button';
import { Label } from './label';
import { useCountAsOpenSheet } from './sheet-presence';

const SLIDE_MS = 200;

export type SheetProps = { isOpen: boolean; onClose: () => void };

type BottomSheetProps = SheetProps & {
  title: string;
  /** For a sheet that is a route of its own, and so already lies over the app. */
  isInline?: boolean;
  children: ReactNode;
};

/** Mounted only while it shows, since the drum screen has many and should stay light. */
export function BottomSheet(props: BottomSheetProps): ReactNode {
  const { isOpen } = props;
  const [isShowing, setIsShowing] = useState(isOpen);
  if (isOpen && !isShowing) setIsShowing(true);

  useEffect(() => {
    if (isOpen || !isShowing) return;
    const timer = setTimeout(() => setIsShowing(false), SLIDE_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isShowing]);

  return isShowing ? <ShowingSheet {...props} /> : null;
}

function ShowingSheet({ isOpen, onClose, title, isInline, children }: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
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
        <YStack
          role="dialog"
          aria-label={title}
          aria-hidden={!isOpen}
          pointerEvents={isOpen ? 'auto' : 'none'}
          maxHeight={height - insets.top - SPACE.sm}
          borderTopLeftRadius="$sheet"
          borderTopRightRadius="$sheet"
          backgroundColor="$surface"
        >
          <View
            width={40}
            height={5}
            marginTop="$sm"
            alignSelf="center"
            borderRadius="$capsule"
            backgroundColor="$hairline"
          />
          <XStack alignItems="center" paddingLeft="$lg" paddingRight="$sm">
            <Label role="heading" size="heading" bold flex={1} numberOfLines={2}>
              {title}
            </Label>
            <IconButton icon="close" label={t('common.close')} onPress={close} />
          </XStack>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="always"
            contentContainerStyle={{
              gap: SPACE.sm,
              paddingTop: SPACE.xs,
              paddingHorizontal: SPACE.lg,
              paddingBottom: insets.bottom + SPACE.md,
            }}
          >
            {children}
          </ScrollView>
        </YStack>
      </Sheet.Frame>
    </Sheet>
  );
}
