import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetProps } from '@/components/ui/bottom-sheet';
import { NameSheet } from '@/components/ui/name-sheet';
import { nameOfDraft } from '@/features/loop/wording';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { saveDraft } from './actions';

type SaveSheetProps = SheetProps & { title: string; asCopy?: boolean; onSaved?: () => void };

/** Asks for a name, and saves the Draft under it. */
export function SaveSheet({ asCopy, onSaved, ...sheet }: SaveSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draftName = useAppSelector((state) => nameOfDraft(t, state.draft));

  async function save(name: string): Promise<void> {
    if (await dispatch(saveDraft(name, { asCopy }))) onSaved?.();
  }

  return <NameSheet {...sheet} name={draftName} onSubmit={save} />;
}
