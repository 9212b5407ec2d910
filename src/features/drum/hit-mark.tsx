import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Zone } from '@/constants/drums';
import { useColours } from '@/hooks/use-colours';
import { isSoft } from '@/lib/rhythm/velocity';

const SOFT_SCALE = 0.6;

type HitMarkProps = { zone: Zone; velocity: number; size: number };

/** Filled for Don and outlined for Ka, and smaller for a soft stroke. */
export function HitMark({ zone, velocity, size }: HitMarkProps): ReactNode {
  const { don, ka } = useColours();
  return (
    <View
      testID={`${zone}-mark`}
      style={[
        { width: size, height: size, borderRadius: size / 2 },
        zone === 'don'
          ? { backgroundColor: don }
          : { borderColor: ka, borderWidth: Math.round(1 + size / 12) },
        isSoft(velocity) && { transform: [{ scale: SOFT_SCALE }] },
      ]}
    />
  );
}
