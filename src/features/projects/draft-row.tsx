import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui/group';
import { ListRow } from '@/components/ui/list-row';
import { MoreButton } from '@/components/ui/more-button';
import { RowMenu } from '@/components/ui/row-menu';
import { useSheet } from '@/components/ui/use-sheet';
import type { Draft } from '@/features/loop/draft-slice';
import { nameOfDraft } from '@/features/loop/wording';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { duplicateProject, openInDraft, saveDraft } from './actions';

function describe(t: TFunction, draft: Draft): string {
  if (draft.sourceId === null) {
    return t(draft.isEdited ? 'projects.draftUnsaved' : 'projects.draftEmpty');
  }
  return t(draft.isEdited ? 'projects.draftEditedFrom' : 'projects.draftFrom', {
    name: nameOfDraft(t, draft),
  });
}

export function DraftRow({ onOpen }: { onOpen: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => state.draft);
  const [menu, openMenu] = useSheet();
  const title = t('projects.draft');
  const name = nameOfDraft(t, draft);
  return (
    <Group>
      <ListRow
        icon="create-outline"
        title={title}
        detail={describe(t, draft)}
        isCurrent
        onPress={onOpen}
      >
        <MoreButton name={title} onPress={openMenu} />
      </ListRow>
      <RowMenu
        {...menu}
        title={title}
        name={name}
        deleteQuestion={{ title: t('projects.emptyDraft'), note: t('projects.emptyDraftNote') }}
        onOpen={onOpen}
        onRename={(newName) => dispatch(saveDraft(newName))}
        onDuplicate={() => dispatch(duplicateProject({ name, loop: draft.loop }))}
        onDelete={() => dispatch(openInDraft('new'))}
      />
    </Group>
  );
}
