import { useColorScheme } from 'react-native';

import { COLOURS, type Colours } from '@/constants/colours';

export function useAppearance(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** The theme's colours as plain strings, for views that cannot take Tamagui's tokens. */
export function useColours(): Colours {
  return COLOURS[useAppearance()];
}
