import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, type SheetProps } from './bottom-sheet';
import { ButtonRow } from './button-row';
import { Chip } from './chip';
import { Label } from './label';

type DeleteSheetProps = SheetProps & { title: string; note: string; onDelete: () => void };

/** The confirm step before anything is deleted. */
export function DeleteSheet({ note, onDelete, ...sheet }: DeleteSheetProps): ReactNode {
  const { t } = useTranslation();

  function confirm(): void {
    sheet.onClose();
    onDelete();
  }

  return (
    <BottomSheet {...sheet}>
      <Label tone="quiet">{note}</Label>
      <ButtonRow>
        <Chip label={t('common.cancel')} onPress={sheet.onClose} grows />
        <Chip icon="trash-outline" label={t('common.delete')} onPress={confirm} isTinted grows />
      </ButtonRow>
    </BottomSheet>
  );
}
