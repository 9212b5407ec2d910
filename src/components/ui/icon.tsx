import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';

import type { ColourName } from '@/constants/colours';
import { useColours } from '@/hooks/use-colours';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type IconProps = { name: IconName; size?: number; tone?: ColourName };

export function Icon({ name, size = 20, tone = 'ink' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={useColours()[tone]} aria-hidden />;
}
