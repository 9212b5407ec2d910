import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetProps } from '@/components/ui/bottom-sheet';
import { useAppDispatch } from '@/store/hooks';

import { duplicateProject, renameProject } from './actions';
import { RowMenu } from './row-menu';
import type { Project } from './slice';
import { deleteProject } from './storage';

type ProjectMenuProps = SheetProps & { project: Project; onOpen: () => void };

export function ProjectMenu({ project, ...menu }: ProjectMenuProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { name } = project;
  return (
    <RowMenu
      {...menu}
      title={name}
      name={name}
      deleteQuestion={{ title: t('common.deleteNamed', { name }), note: t('projects.deleteNote') }}
      onRename={(newName) => dispatch(renameProject(project, newName))}
      onDuplicate={() => dispatch(duplicateProject(project))}
      onDelete={() => dispatch(deleteProject(project))}
    />
  );
}
