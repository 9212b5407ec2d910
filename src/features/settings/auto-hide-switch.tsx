import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/menu-row';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { settingsChanged } from './slice';

export function AutoHideSwitch(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector((state) => state.settings.autoHideControls);
  return (
    <SwitchRow
      icon="eye-off-outline"
      label={t('display.autoHide')}
      detail={t('display.autoHideDetail')}
      isOn={isOn}
      onPress={() => dispatch(settingsChanged({ autoHideControls: !isOn }))}
    />
  );
}
