import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColours } from '@/hooks/use-colours';
import { isSoft } from '@/lib/rhythm/velocity';

import type { Hit } from './model';

const SOFT_SCALE = 0.6;

type HitMarkProps = Pick<Hit, 'zone' | 'velocity'> & { size: number };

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
