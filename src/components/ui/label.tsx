import type { ReactNode } from 'react';
import { Text, type TextProps } from 'tamagui';

import type { ColourName } from '@/constants/colours';

const FONT_SIZES = {
  micro: 11.5,
  small: 13,
  body: 15,
  heading: 18,
  title: 26,
  figure: 32,
  giant: 56,
  poster: 128,
} as const;

type LabelProps = Omit<TextProps, 'size'> & {
  size?: keyof typeof FONT_SIZES;
  tone?: ColourName;
  bold?: boolean;
};

export function Label({ size = 'body', tone = 'ink', bold, ...textProps }: LabelProps): ReactNode {
  const fontSize = FONT_SIZES[size];
  return (
    <Text
      color={`$${tone}`}
      fontFamily={bold ? '$heading' : '$body'}
      fontSize={fontSize}
      lineHeight={Math.round(fontSize * (fontSize > FONT_SIZES.title ? 1.2 : 1.4))}
      textAlign="left"
      {...textProps}
    />
  );
}
