import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Label } from '@/components/ui/label';
import { StepLight } from '@/features/playback/step-light';
import { useHeardBeats } from '@/features/playback/use-heard-beats';
import { range } from '@/lib/numbers';
import { type Pattern, spokenSteps } from '@/lib/rhythm/patterns';
import { BEATS_PER_BAR } from '@/lib/rhythm/time';

function TileText({ pattern, beat }: { pattern: Pattern; beat: number }): ReactNode {
  const { t } = useTranslation();
  if (pattern === 'click') {
    return (
      <Label size="heading" bold>
        {beat + 1}
      </Label>
    );
  }
  return spokenSteps(pattern, beat).map(({ said, hand, accent }, index) => (
    <YStack key={index} alignItems="center">
      <Label size="small" bold={accent} tone={accent ? 'ink' : 'quiet'}>
        {t(`syllables.${said}`)}
      </Label>
      <Label size="micro" tone="quiet">
        {t(`jiuchi.hands.${hand}`)}
      </Label>
    </YStack>
  ));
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
          <XStack
            flexGrow={1}
            flexWrap="wrap"
            minHeight={52}
            alignContent="center"
            justifyContent="center"
            columnGap="$xs"
          >
            <TileText pattern={pattern} beat={beat} />
          </XStack>
        </YStack>
      ))}
    </XStack>
  );
}
