import type { ReactNode } from 'react';
import { View, XStack, YStack } from 'tamagui';

import type { ColourName } from '@/constants/colours';
import { SHADOWS } from '@/constants/metrics';

import { Icon, type IconName } from './icon';
import { Label } from './label';
import { type PressProps, Touchable } from './touchable';

export type MenuRowProps = PressProps & {
  icon: IconName;
  detail?: string;
  tone?: ColourName;
  /** Stands at the end of the row. */
  children?: ReactNode;
};

/** A row in a sheet or a group of settings. */
export function MenuRow({ icon, detail, tone, children, ...pressProps }: MenuRowProps): ReactNode {
  return (
    <Touchable {...pressProps} hint={detail}>
      <XStack minHeight="$touch" alignItems="center" gap="$md" paddingVertical="$xs">
        <Icon name={icon} tone={tone} />
        <YStack flex={1}>
          <Label tone={tone}>{pressProps.label}</Label>
          {detail !== undefined && (
            <Label size="small" tone="quiet">
              {detail}
            </Label>
          )}
        </YStack>
        {children}
      </XStack>
    </Touchable>
  );
}

export function SwitchRow(props: MenuRowProps): ReactNode {
  return (
    <MenuRow {...props} role="switch">
      <View
        width={50}
        padding={2}
        alignItems={props.isOn ? 'flex-end' : 'flex-start'}
        borderRadius="$capsule"
        backgroundColor={props.isOn ? '$don' : '$hairline'}
      >
        <View
          width={26}
          height={26}
          borderRadius="$capsule"
          backgroundColor="$knob"
          boxShadow={SHADOWS.knob}
        />
      </View>
    </MenuRow>
  );
}

/** A row that leads to another page. */
export function PageRow(props: MenuRowProps): ReactNode {
  return (
    <MenuRow {...props}>
      <Icon name="chevron-forward" tone="quiet" />
    </MenuRow>
  );
}
