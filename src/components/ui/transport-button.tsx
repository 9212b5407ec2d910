import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'tamagui';

import { Icon } from './icon';
import { Spinner } from './spinner';
import { Touchable } from './touchable';

type TransportButtonProps = {
  action: 'play' | 'pause' | 'stop';
  size?: number;
  isBusy?: boolean;
  onPress: () => void;
};

export function TransportButton(props: TransportButtonProps): ReactNode {
  const { action, size = 52, isBusy, onPress } = props;
  const { t } = useTranslation();
  return (
    <Touchable label={t(`common.${action}`)} onPress={onPress}>
      <View
        width={size}
        height={size}
        alignItems="center"
        justifyContent="center"
        borderRadius="$capsule"
        backgroundColor="$don"
      >
        {isBusy ? <Spinner tone="onDon" /> : <Icon name={action} size={22} tone="onDon" />}
      </View>
    </Touchable>
  );
}
