import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import type { SheetProps } from '@/components/ui/bottom-sheet';
import { DeleteSheet } from '@/components/ui/delete-sheet';
import { NameSheet } from '@/components/ui/name-sheet';
import { useSheet } from '@/components/ui/use-sheet';

type RowMenuProps = SheetProps & {
  title: string;
  name: string;
  deleteQuestion: { title: string; note: string };
  onOpen: () => void;
  onRename: (name: string) => void;
  onDuplicate: () => void;
  onDelete: () => void;
};

/** The four actions of a row in the list, with the sheets that two of them lead to. */
export function RowMenu(props: RowMenuProps): ReactNode {
  const { name, deleteQuestion, onOpen, onRename, onDuplicate, onDelete, ...menu } = props;
  const { t } = useTranslation();
  const [nameSheet, askForName] = useSheet();
  const [deleteSheet, askToDelete] = useSheet();
  return (
    <>
      <ActionSheet
        {...menu}
        actions={[
          { icon: 'open-outline', label: t('projects.open'), onPress: onOpen },
          { icon: 'pencil-outline', label: t('common.rename'), onPress: askForName },
          { icon: 'copy-outline', label: t('projects.duplicate'), onPress: onDuplicate },
          { icon: 'trash-outline', tone: 'don', label: t('common.delete'), onPress: askToDelete },
        ]}
      />
      <NameSheet title={t('common.rename')} name={name} onSubmit={onRename} {...nameSheet} />
      <DeleteSheet {...deleteQuestion} onDelete={onDelete} {...deleteSheet} />
    </>
  );
}
