import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetProps } from '@/components/ui/bottom-sheet';
import { RowMenu } from '@/components/ui/row-menu';
import { useAppDispatch } from '@/store/hooks';

import { duplicateProject, renameProject } from './actions';
import { type Project, projects } from './collection';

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
      onDelete={() => dispatch(projects.remove(project.id))}
    />
  );
}
