import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { View } from 'tamagui';

import { useColours } from '@/hooks/use-colours';

import { Icon } from './icon';
import { Touchable } from './touchable';

type TransportButtonProps = {
  action: 'play' | 'pause' | 'stop';
  size?: number;
  isBusy?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

export function TransportButton(props: TransportButtonProps): ReactNode {
  const { action, size = 52, isBusy, disabled, onPress } = props;
  const { t } = useTranslation();
  const { onDon } = useColours();
  return (
    <Touchable label={t(`common.${action}`)} disabled={disabled} onPress={onPress}>
      <View
        width={size}
        height={size}
        alignItems="center"
        justifyContent="center"
        borderRadius="$capsule"
        backgroundColor="$don"
      >
        {isBusy ? (
          <ActivityIndicator color={onDon} aria-label={t('common.preparing')} />
        ) : (
          <Icon name={action} size={22} tone="onDon" />
        )}
      </View>
    </Touchable>
  );
}
