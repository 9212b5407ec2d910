import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Label } from '@/components/ui/label';
import { HitMark } from '@/features/drum/hit-mark';
import { useColours } from '@/hooks/use-colours';
import { range } from '@/lib/numbers';
import { BEATS_PER_BAR, TICKS_PER_BAR, TICKS_PER_STEP } from '@/lib/rhythm/time';

import type { Hit } from '../model';

const LARGEST_MARK = 12;

type BarProps = { index: number; hits: Hit[]; isMuted: boolean; left: number; width: number };

/** One bar of a timeline. It is drawn again on each recorded hit, so it uses plain views. */
export function Bar({ index, hits, isMuted, left, width }: BarProps): ReactNode {
  const { hairline, quiet } = useColours();
  const tickWidth = width / TICKS_PER_BAR;
  const markSize = Math.min(LARGEST_MARK, TICKS_PER_STEP.sixteenths * tickWidth);
  const ownHits = hits.filter(({ tick }) => Math.floor(tick / TICKS_PER_BAR) === index);
  return (
    <View style={{ position: 'absolute', left, width, height: '100%' }}>
      {range(BEATS_PER_BAR).map((beat) => (
        <View
          key={beat}
          style={{
            position: 'absolute',
            left: (beat * width) / BEATS_PER_BAR - 1,
            width: 1,
            height: '100%',
            opacity: beat === 0 ? 1 : 0.5,
            backgroundColor: beat === 0 ? quiet : hairline,
          }}
        />
      ))}
      <Label size="micro" tone="quiet" marginLeft="$xs" allowFontScaling={false}>
        {index + 1}
      </Label>
      {ownHits.map((hit) => (
        <View
          key={`${hit.tick} ${hit.zone}`}
          style={{
            position: 'absolute',
            left: (hit.tick % TICKS_PER_BAR) * tickWidth,
            top: '50%',
            opacity: isMuted ? 0.3 : 1,
          }}
        >
          <HitMark zone={hit.zone} velocity={hit.velocity} size={markSize} />
        </View>
      ))}
    </View>
  );
}
