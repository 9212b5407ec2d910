import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from './action-sheet';
import type { SheetProps } from './bottom-sheet';
import { DeleteSheet } from './delete-sheet';
import { NameSheet } from './name-sheet';
import { useSheet } from './use-sheet';

type RowMenuProps = SheetProps & {
  title: string;
  /** What Rename starts from. */
  name: string;
  mayBeUnnamed?: boolean;
  deleteQuestion: { title: string; note: string };
  onOpen?: () => void;
  onRename: (name: string) => void;
  onDuplicate?: () => void;
  onDelete: () => void;
};

/** The actions of a row in a list, with the sheets that Rename and Delete lead to. */
export function RowMenu(props: RowMenuProps): ReactNode {
  const { name, mayBeUnnamed, deleteQuestion, onOpen, onRename, onDuplicate, onDelete, ...menu } =
    props;
  const { t } = useTranslation();
  const [nameSheet, askForName] = useSheet();
  const [deleteSheet, askToDelete] = useSheet();
  return (
    <>
      <ActionSheet
        {...menu}
        actions={[
          onOpen && { icon: 'open-outline', label: t('common.open'), onPress: onOpen },
          { icon: 'pencil-outline', label: t('common.rename'), onPress: askForName },
          onDuplicate && {
            icon: 'copy-outline',
            label: t('common.duplicate'),
            onPress: onDuplicate,
          },
          { icon: 'trash-outline', tone: 'don', label: t('common.delete'), onPress: askToDelete },
        ]}
      />
      <NameSheet
        title={t('common.rename')}
        name={name}
        mayBeEmpty={mayBeUnnamed}
        onSubmit={onRename}
        {...nameSheet}
      />
      <DeleteSheet {...deleteQuestion} onDelete={onDelete} {...deleteSheet} />
    </>
  );
}
