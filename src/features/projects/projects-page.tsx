import { useRouter } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { EmptyList } from '@/components/ui/empty-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Group, GroupTitle } from '@/components/ui/group';
import { Label } from '@/components/ui/label';
import { List } from '@/components/ui/list';
import { Page } from '@/components/ui/page';
import { useSheet } from '@/components/ui/use-sheet';
import { useGoBack } from '@/hooks/use-go-back';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { openInDraft } from './actions';
import { type Project, projects } from './collection';
import { DraftRow } from './draft-row';
import { ProjectMenu } from './project-menu';
import { ProjectRow } from './project-row';
import { UnsavedSheet } from './unsaved-sheet';

export function ProjectsPage(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const dispatch = useAppDispatch();
  const saved = useAppSelector((state) => state.projects.items);
  const isDraftEdited = useAppSelector((state) => state.draft.isEdited);
  const hasUnstoredWork = useAppSelector((state) => state.hasUnstoredWork);
  const isOverEditor = useAppSelector((state) => state.playback.mode === 'loop');
  const [chosen, setChosen] = useState<Project | 'new'>('new');
  const [menu, openMenu] = useSheet();
  const [unsavedSheet, askAboutUnsaved] = useSheet();
  useEffect(() => void dispatch(projects.read()), [dispatch]);

  const showEditor = (): void => (isOverEditor ? goBack() : router.dismissTo('/loop'));

  function replaceDraft(project: Project | 'new'): void {
    dispatch(openInDraft(project));
    showEditor();
  }

  function open(project: Project | 'new'): void {
    setChosen(project);
    if (isDraftEdited) askAboutUnsaved();
    else replaceDraft(project);
  }

  function showMenu(project: Project): void {
    setChosen(project);
    openMenu();
  }

  return (
    <Page
      title={t('projects.title')}
      action={<Chip icon="add" label={t('projects.new')} isTinted onPress={() => open('new')} />}
    >
      {hasUnstoredWork && (
        <Label size="small" tone="don" marginHorizontal="$sm">
          {t('projects.unstored')}
        </Label>
      )}
      <List
        data={saved}
        ListHeaderComponent={
          <>
            <DraftRow onOpen={showEditor} />
            <GroupTitle>{t('projects.saved')}</GroupTitle>
          </>
        }
        ListEmptyComponent={NoProjects}
        renderItem={({ item, index }) => (
          <ProjectRow
            project={item}
            isFirst={index === 0}
            isLast={index === saved.length - 1}
            onOpen={() => open(item)}
            onMore={() => showMenu(item)}
          />
        )}
      />
      {chosen !== 'new' && <ProjectMenu project={chosen} onOpen={() => open(chosen)} {...menu} />}
      <UnsavedSheet onSettled={() => replaceDraft(chosen)} {...unsavedSheet} />
    </Page>
  );
}

function NoProjects(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reading = useAppSelector((state) => state.projects.reading);
  return (
    <Group padding="$md">
      <EmptyList reading={reading} onRetry={() => dispatch(projects.read())}>
        <EmptyState icon="repeat-outline" message={t('projects.none')} />
      </EmptyList>
    </Group>
  );
}
