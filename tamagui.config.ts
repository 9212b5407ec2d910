import { animations } from '@tamagui/config/v5-rn';
import { createFont, createTamagui } from 'tamagui';

import { COLOURS } from '@/constants/colours';
import { FONT_FAMILIES, FONT_SIZES } from '@/constants/fonts';
import { RADII, SPACE, TOUCH_TARGET } from '@/constants/metrics';

// Each weight is a family of its own, which is how Android finds a loaded font.
const font = (family: string): ReturnType<typeof createFont> =>
  createFont({ family, size: { true: FONT_SIZES.body } });

export const uiConfig = createTamagui({
  animations,
  themes: COLOURS,
  fonts: { body: font(FONT_FAMILIES.medium), heading: font(FONT_FAMILIES.bold) },
  // Tamagui takes the token named `true` as a group's default.
  tokens: {
    space: { ...SPACE, true: SPACE.md },
    size: { touch: TOUCH_TARGET, true: TOUCH_TARGET },
    radius: { ...RADII, true: RADII.row },
    zIndex: { true: 0 },
  },
  settings: {
    defaultFont: 'body',
    defaultPosition: 'relative',
    styleCompat: 'react-native',
    disableSSR: true,
  },
});

type UiConfig = typeof uiConfig;

declare module 'tamagui' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how Tamagui learns our tokens
  interface TamaguiCustomConfig extends UiConfig {}
}
