import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { Icon, type IconName } from './icon';
import { Label } from './label';
import { type PressProps, Touchable } from './touchable';

type ChipProps = PressProps & {
  /** What is written on it, where that differs from its accessible name. */
  text?: string;
  icon?: IconName;
  /** Tinted, as the main action or the chosen one. */
  isTinted?: boolean;
  opensSheet?: boolean;
  /** Takes its share of the row's spare width. */
  grows?: boolean;
};

export function Chip(props: ChipProps): ReactNode {
  const { text, icon, isTinted = props.isOn, opensSheet, grows, ...pressProps } = props;
  const tone = isTinted ? 'don' : 'ink';
  return (
    <Touchable
      {...pressProps}
      style={{ flexGrow: grows ? 1 : 0, flexShrink: 1, justifyContent: 'center' }}
    >
      <XStack
        minHeight={38}
        alignItems="center"
        justifyContent="center"
        gap="$xs"
        paddingHorizontal={grows ? '$xs' : 14}
        borderRadius="$capsule"
        borderWidth={1}
        borderColor={isTinted ? '$don' : '$hairline'}
        backgroundColor={isTinted ? '$donTint' : 'transparent'}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Label size="small" tone={tone} bold={isTinted} numberOfLines={1} flexShrink={1}>
          {text ?? pressProps.label}
        </Label>
        {opensSheet && <Icon name="chevron-down" size={13} tone="quiet" />}
      </XStack>
    </Touchable>
  );
}
