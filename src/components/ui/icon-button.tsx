import type { ReactNode } from 'react';
import { View } from 'tamagui';

import type { ColourName } from '@/constants/colours';

import { Icon, type IconName } from './icon';
import { type PressProps, Touchable } from './touchable';

const GROUNDS = {
  none: {},
  well: { backgroundColor: '$well' },
  frost: { backgroundColor: '$frost', borderWidth: 1, borderColor: '$hairline' },
} as const;

type IconButtonProps = PressProps & {
  icon: IconName;
  iconSize?: number;
  tone?: ColourName;
  ground?: keyof typeof GROUNDS;
};

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, iconSize, ground = 'none', tone, ...pressProps } = props;
  return (
    <Touchable {...pressProps}>
      <View
        width="$touch"
        height="$touch"
        alignItems="center"
        justifyContent="center"
        borderRadius="$capsule"
        {...GROUNDS[ground]}
      >
        <Icon name={icon} size={iconSize} tone={tone ?? (ground === 'none' ? 'quiet' : 'ink')} />
      </View>
    </Touchable>
  );
}
