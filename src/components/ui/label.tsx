import type { ReactNode } from 'react';
import { Text, type TextProps } from 'tamagui';

import type { ColourName } from '@/constants/colours';
import { FONT_SIZES } from '@/constants/fonts';

/** Text grows this much with the system's setting. Figures and titles are large already. */
const LARGEST_SCALE = 1.5;

export type LabelProps = Omit<TextProps, 'size'> & {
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
      maxFontSizeMultiplier={fontSize >= FONT_SIZES.title ? 1 : LARGEST_SCALE}
      textAlign="left"
      {...textProps}
    />
  );
}
