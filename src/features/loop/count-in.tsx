import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Theme, View, YStack } from 'tamagui';

import { Chip } from '@/components/ui/chip';
import { Label } from '@/components/ui/label';
import { Spinner } from '@/components/ui/spinner';
import { FONT_SIZES } from '@/constants/fonts';
import { stopPlayback } from '@/features/playback/controller';
import { useHeardStep } from '@/features/playback/use-heard-step';
import type { Rect } from '@/lib/layout/rect';
import { beatMs, BEATS_PER_BAR } from '@/lib/rhythm/time';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { selectLoop } from './draft-slice';
import { lengthInBars } from './wording';

/** Lighter at the top, where the drum is. */
const SHADE = ['rgba(0, 0, 0, 0.25)', 'rgba(0, 0, 0, 0.75)'] as const;

type CountInProps = { place: Rect; offersCancel: boolean };

/**
 * Lies over the whole screen during a count-in, with the number in `place`. Touches pass through.
 */
export function CountIn({ place, offersCancel }: CountInProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isCountingIn = useAppSelector(
    ({ playback }) => playback.source === 'take' && playback.state !== 'recording',
  );
  if (!isCountingIn) return null;
  return (
    <Theme name="dark">
      <View position="absolute" inset={0} pointerEvents="none">
        <LinearGradient colors={SHADE} style={StyleSheet.absoluteFill} />
      </View>
      <YStack
        position="absolute"
        {...place}
        alignItems="center"
        justifyContent="center"
        gap="$sm"
        pointerEvents="box-none"
      >
        <Count />
        {offersCancel && (
          <Chip label={t('common.cancel')} isTinted onPress={() => dispatch(stopPlayback())} />
        )}
      </YStack>
    </Theme>
  );
}

function Count(): ReactNode {
  const { t } = useTranslation();
  const { bars, tempo } = useAppSelector(selectLoop);
  const drum = useAppSelector((state) => state.settings.currentDrum);
  const beat = useHeardStep((heardMs) => Math.floor(heardMs / beatMs(tempo)));
  return (
    <YStack padding="$md" borderRadius="$card" backgroundColor="$surface" pointerEvents="none">
      <View height={FONT_SIZES.poster} alignItems="center" justifyContent="center">
        {beat === null || beat < 0 ? (
          <Spinner tone="onNight" />
        ) : (
          <Label testID="count-in" size="poster" bold marginBottom="$lg">
            {Math.max(1, BEATS_PER_BAR - beat)}
          </Label>
        )}
      </View>
      <Label bold textAlign="center">
        {t('take.countIn', { drum: t(`drums.${drum}`), length: lengthInBars(t, bars) })}
      </Label>
    </YStack>
  );
}
