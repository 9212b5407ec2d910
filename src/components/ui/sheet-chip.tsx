import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from './bottom-sheet';
import { Chip } from './chip';
import { useSheet } from './use-sheet';

type SheetChipProps = {
  name: string;
  value: string;
  disabled?: boolean;
  grows?: boolean;
  isTinted?: boolean;
  children: ReactNode;
};

/** A chip that shows a setting's value, and opens a sheet with the controls that change it. */
export function SheetChip({ name, value, children, ...chip }: SheetChipProps): ReactNode {
  const { t } = useTranslation();
  const [sheet, open] = useSheet();
  return (
    <>
      <Chip
        label={t('common.setting', { name, value })}
        text={value}
        onPress={open}
        opensSheet
        {...chip}
      />
      <BottomSheet title={name} {...sheet}>
        {children}
      </BottomSheet>
    </>
  );
}
