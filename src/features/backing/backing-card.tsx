import { type ReactNode, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSizeContext } from '@/components/ui/card-size';
import { FloatingCard } from '@/components/ui/control-card';
import { DeleteSheet } from '@/components/ui/delete-sheet';
import { EmptyList } from '@/components/ui/empty-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Label } from '@/components/ui/label';
import { List } from '@/components/ui/list';
import { useSheet } from '@/components/ui/use-sheet';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { BackingHeader } from './backing-header';
import { type Song, titleOf } from './collection';
import { deleteSong, readSongs } from './library';
import { SongRow } from './song-row';
import { SongTransport } from './song-transport';
import { SongVolume } from './song-volume';

/** A card this short has no room for a list between fixed controls, so they scroll with it. */
const SHORT_CARD = 280;

export function BackingCard(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { items, reading } = useAppSelector((state) => state.songs);
  useEffect(() => void dispatch(readSongs()), [dispatch]);
  return (
    <FloatingCard flex={1} padding="$sm">
      <BackingHeader />
      {items.length > 0 ? (
        <SongsAndControls songs={items} />
      ) : (
        <EmptyList reading={reading} onRetry={() => dispatch(readSongs())}>
          <EmptyState icon="musical-notes-outline" message={t('backing.empty')}>
            <Label size="small" tone="quiet">
              {t('backing.formats')}
            </Label>
          </EmptyState>
        </EmptyList>
      )}
    </FloatingCard>
  );
}

function SongsAndControls({ songs }: { songs: Song[] }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isShort = use(CardSizeContext).height < SHORT_CARD;
  const [songToDelete, setSongToDelete] = useState(songs[0]);
  const [deleteSheet, openDeleteSheet] = useSheet();

  function askToDelete(song: Song): void {
    setSongToDelete(song);
    openDeleteSheet();
  }

  return (
    <>
      <List
        data={songs}
        ListHeaderComponent={isShort ? SongTransport : null}
        ListFooterComponent={isShort ? SongVolume : null}
        renderItem={({ item }) => <SongRow song={item} onDelete={() => askToDelete(item)} />}
      />
      {!isShort && <SongTransport />}
      {!isShort && <SongVolume />}
      <DeleteSheet
        title={t('common.deleteNamed', { name: titleOf(songToDelete) })}
        note={t('backing.deleteNote')}
        onDelete={() => dispatch(deleteSong(songToDelete))}
        {...deleteSheet}
      />
    </>
  );
}
