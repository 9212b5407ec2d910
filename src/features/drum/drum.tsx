import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SvgXml } from 'react-native-svg';

import { INSTRUMENT_ROLE } from '@/components/ui/instrument-role';
import { SHADOWS } from '@/constants/metrics';
import { useServices } from '@/services/context';
import { useAppSelector } from '@/store/hooks';

import { drumArtwork } from './artwork';
import { ZoneFlash } from './zone-flash';
import { NEAR_MISS, zoneAt } from './zones';

type DrumProps = { left: number; top: number; diameter: number };

/** Its touch area reaches past the rim, so it must lie under any control that stands close. */
export function Drum({ left, top, diameter }: DrumProps): ReactNode {
  const { t } = useTranslation();
  const { drumKit } = useServices();
  const drum = useAppSelector((state) => state.settings.currentDrum);
  const radius = diameter / 2;
  const centre = radius + NEAR_MISS;

  // Never activated: an active gesture would cancel every other touch on the screen.
  const fingers = Gesture.Manual()
    .withTestId('drum')
    .runOnJS(true)
    .onTouchesDown(({ changedTouches }) =>
      drumKit.strike(
        changedTouches.flatMap(({ x, y }) => zoneAt(x - centre, y - centre, radius) ?? []),
      ),
    );

  return (
    <GestureDetector gesture={fingers}>
      <View
        collapsable={false}
        style={{
          position: 'absolute',
          left: left - NEAR_MISS,
          top: top - NEAR_MISS,
          padding: NEAR_MISS,
        }}
      >
        <View
          testID="drum"
          accessible
          accessibilityRole={INSTRUMENT_ROLE}
          aria-label={t('drum.label')}
          accessibilityHint={t('drum.hint')}
          accessibilityActions={[
            { name: 'activate', label: t('zones.don') },
            { name: 'ka', label: t('zones.ka') },
          ]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            drumKit.strike([actionName === 'ka' ? 'ka' : 'don'])
          }
          style={{
            width: diameter,
            height: diameter,
            borderRadius: radius,
            boxShadow: SHADOWS.drum,
          }}
        >
          <SvgXml xml={drumArtwork(drum)} width={diameter} height={diameter} />
          <ZoneFlash zone="ka" radius={radius} />
          <ZoneFlash zone="don" radius={radius} />
        </View>
      </View>
    </GestureDetector>
  );
}
