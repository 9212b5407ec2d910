import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { View, XStack, YStack } from 'tamagui';

import { SPACE } from '@/constants/metrics';

import { IconButton } from './icon-button';
import { Label } from './label';

type SheetBodyProps = {
  title: string;
  /** Handed in, because a sheet is drawn outside the safe area's provider. */
  insets: EdgeInsets;
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
};

export function SheetBody({ title, insets, isOpen, onClose, children }: SheetBodyProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <YStack
      collapsable={false}
      role="dialog"
      aria-label={title}
      aria-hidden={!isOpen}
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
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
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
  );
}
