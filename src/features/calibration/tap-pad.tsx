import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Svg } from 'react-native-svg';

import { INSTRUMENT_ROLE } from '@/components/ui/instrument-role';
import { Label } from '@/components/ui/label';
import { SPACE } from '@/constants/metrics';
import { useColours } from '@/hooks/use-colours';

import { CALIBRATION_TAPS } from './measure-delay';
import { useCalibration } from './use-calibration';

const RING_RADIUS = 48;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** It makes no sound, so that the click is all there is to follow. */
export function TapPad({ size }: { size: number }): ReactNode {
  const { t } = useTranslation();
  const { stage, taps, tap } = useCalibration();
  const isTapping = stage === 'tapping';
  const headline = isTapping ? String(taps) : t(`calibration.${stage}`);
  const note = isTapping
    ? t('calibration.ofTaps', { taps: CALIBRATION_TAPS })
    : t(`calibration.${stage}Note`);
  const touches = Gesture.Manual().withTestId('pad').runOnJS(true).onTouchesDown(tap);
  return (
    <GestureDetector gesture={touches}>
      <View
        accessible
        accessibilityRole={INSTRUMENT_ROLE}
        aria-label={t('calibration.pad')}
        aria-valuetext={`${headline} ${note}`}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={tap}
        style={{ width: size, height: size, justifyContent: 'center' }}
      >
        <ProgressRing
          share={stage === 'start' || stage === 'scattered' ? 0 : taps / CALIBRATION_TAPS}
        />
        <View style={{ padding: SPACE.lg }}>
          <Label size={isTapping ? 'giant' : 'title'} bold textAlign="center">
            {headline}
          </Label>
          <Label size="small" tone="quiet" textAlign="center">
            {note}
          </Label>
        </View>
      </View>
    </GestureDetector>
  );
}

function ProgressRing({ share }: { share: number }): ReactNode {
  const { don, surface, well } = useColours();
  return (
    <Svg viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
      <Circle r={RING_RADIUS} fill={surface} stroke={well} strokeWidth={3} />
      <Circle
        r={RING_RADIUS}
        fill="none"
        stroke={don}
        strokeWidth={3}
        strokeDasharray={[share * RING_LENGTH, RING_LENGTH]}
        transform="rotate(-90)"
      />
    </Svg>
  );
}
