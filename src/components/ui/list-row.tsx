import type { ReactNode } from 'react';
import { View, XStack, YStack } from 'tamagui';

import { Icon, type IconName } from './icon';
import { Label } from './label';
import { Touchable } from './touchable';

type ListRowProps = {
  icon: IconName;
  title: string;
  detail: string;
  /** Tinted, as the one that is playing or open. */
  isCurrent?: boolean;
  onPress: () => void;
  /** A button at the end of the row. */
  children: ReactNode;
};

export function ListRow(props: ListRowProps): ReactNode {
  const { icon, title, detail, isCurrent = false, onPress, children } = props;
  return (
    <XStack
      alignItems="center"
      borderRadius="$row"
      backgroundColor={isCurrent ? '$donTint' : 'transparent'}
    >
      <Touchable label={title} hint={detail} isOn={isCurrent} onPress={onPress} style={{ flex: 1 }}>
        <XStack alignItems="center" gap={12} padding="$sm" paddingRight={0}>
          <IconTile icon={icon} isCurrent={isCurrent} />
          <YStack flex={1}>
            <Label bold tone={isCurrent ? 'don' : 'ink'} numberOfLines={2}>
              {title}
            </Label>
            <Label size="small" tone="quiet" numberOfLines={2}>
              {detail}
            </Label>
          </YStack>
        </XStack>
      </Touchable>
      {children}
    </XStack>
  );
}

export function IconTile({ icon, isCurrent }: Pick<ListRowProps, 'icon' | 'isCurrent'>): ReactNode {
  return (
    <View
      width={40}
      height={40}
      alignItems="center"
      justifyContent="center"
      borderRadius="$tile"
      backgroundColor="$well"
    >
      <Icon name={icon} tone={isCurrent ? 'don' : 'quiet'} />
    </View>
  );
}
