import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { XStack } from 'tamagui';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Label } from '@/components/ui/label';
import { addTempoTap, tappedTempo } from '@/lib/rhythm/tempo';
import { useServices } from '@/services/context';

import { useTempoHold } from './use-tempo-hold';

type TempoControlProps = { tempo: number; onChange: (tempo: number) => void };

export function TempoControl({ tempo, onChange }: TempoControlProps): ReactNode {
  const { t } = useTranslation();
  const { shownTempo, buttonProps } = useTempoHold(tempo, onChange);
  return (
    <XStack alignItems="center" gap="$xs" flexShrink={1}>
      <XStack alignItems="center">
        <IconButton icon="remove" ground="well" label={t('tempo.slower')} {...buttonProps(-1)} />
        <View
          accessible
          aria-label={t('tempo.value', { tempo: shownTempo })}
          aria-live="polite"
          style={{ minWidth: 60, alignItems: 'center' }}
        >
          <Label size="figure" bold>
            {shownTempo}
          </Label>
          <Label size="micro" tone="quiet" marginTop={-4}>
            {t('tempo.unit')}
          </Label>
        </View>
        <IconButton icon="add" ground="well" label={t('tempo.faster')} {...buttonProps(1)} />
      </XStack>
      <XStack width={72} flexShrink={1}>
        <TapTempoChip onChange={onChange} />
      </XStack>
    </XStack>
  );
}

function TapTempoChip({ onChange }: Pick<TempoControlProps, 'onChange'>): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const tapsMs = useRef<number[]>([]);
  // The beat is where the finger lands, not where it lifts. A screen reader's press has no landing.
  const landedAtMs = useRef<number | null>(null);

  function tap(): void {
    tapsMs.current = addTempoTap(tapsMs.current, landedAtMs.current ?? clock.now());
    const tempo = tappedTempo(tapsMs.current);
    if (tempo !== null) onChange(tempo);
  }

  return (
    <Chip
      label={t('tempo.tapTempo')}
      text={t('tempo.tap')}
      grows
      onPressIn={() => (landedAtMs.current = clock.now())}
      onPress={tap}
      onPressOut={() => (landedAtMs.current = null)}
    />
  );
}
