import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Label } from '@/components/ui/label';
import { StepLight } from '@/features/playback/step-light';
import { useHeardBeats } from '@/features/playback/use-heard-beats';
import { range } from '@/lib/numbers';
import type { Pattern } from '@/lib/rhythm/patterns';
import { BEATS_PER_BAR } from '@/lib/rhythm/time';
import type { Strings } from '@/locales/en';

type Figure = {
  said: keyof Strings['jiuchi']['said'];
  hands: keyof Strings['jiuchi']['hands'];
};

/** How each pattern's beats are said and played, repeating through the bar. */
const FIGURES: Record<Exclude<Pattern, 'click'>, Figure[]> = {
  straight: [{ said: 'teke', hands: 'two' }],
  swing: [{ said: 'tenke', hands: 'two' }],
  horse: [{ said: 'tenTeke', hands: 'three' }],
  matsuri: [
    { said: 'accentTeke', hands: 'three' },
    { said: 'tenAccent', hands: 'two' },
  ],
};

function TileText({ pattern, beat }: { pattern: Pattern; beat: number }): ReactNode {
  const { t } = useTranslation();
  if (pattern === 'click') {
    return (
      <Label size="heading" bold>
        {beat + 1}
      </Label>
    );
  }
  const { said, hands } = FIGURES[pattern][beat % FIGURES[pattern].length];
  return (
    <>
      <Label size="small" bold textAlign="center">
        {t(`jiuchi.said.${said}`)}
      </Label>
      <Label size="small" tone="quiet">
        {t(`jiuchi.hands.${hands}`)}
      </Label>
    </>
  );
}

export function BeatTiles({ pattern, tempo }: { pattern: Pattern; tempo: number }): ReactNode {
  const heardBeats = useHeardBeats(tempo);
  return (
    <XStack gap="$xs" marginVertical="$xs">
      {range(BEATS_PER_BAR).map((beat) => (
        <YStack key={beat} flex={1} borderRadius="$tile" backgroundColor="$well">
          <StepLight
            heardBeats={heardBeats}
            loopBeats={BEATS_PER_BAR}
            step={beat}
            stepsPerBeat={1}
          />
          <YStack flexGrow={1} minHeight={52} alignItems="center" justifyContent="center">
            <TileText pattern={pattern} beat={beat} />
          </YStack>
        </YStack>
      ))}
    </XStack>
  );
}
