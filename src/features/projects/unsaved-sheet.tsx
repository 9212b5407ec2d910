import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import type { SheetProps } from '@/components/ui/bottom-sheet';
import { useSheet } from '@/components/ui/use-sheet';

import { SaveSheet } from './save-sheet';

type UnsavedSheetProps = SheetProps & {
  /** The changes are safely stored, or the user has let them go. */
  onSettled: () => void;
};

export function UnsavedSheet({ onSettled, ...sheet }: UnsavedSheetProps): ReactNode {
  const { t } = useTranslation();
  const [saveSheet, askForName] = useSheet();
  return (
    <>
      <ActionSheet
        title={t('projects.unsaved')}
        {...sheet}
        actions={[
          { icon: 'save-outline', label: t('common.save'), onPress: askForName },
          { icon: 'trash-outline', tone: 'don', label: t('projects.discard'), onPress: onSettled },
          { icon: 'arrow-back-outline', label: t('common.cancel'), onPress: sheet.onClose },
        ]}
      />
      <SaveSheet title={t('common.save')} onSaved={onSettled} {...saveSheet} />
    </>
  );
}
