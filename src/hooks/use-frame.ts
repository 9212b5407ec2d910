import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Frame, frameOf } from '@/lib/layout/frame';

export function useFrame(): Frame {
  const { width, height } = useWindowDimensions();
  return frameOf({ width, height, insets: useSafeAreaInsets() });
}
