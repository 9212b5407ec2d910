import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { formatDuration } from '@/lib/format';
import { useServices } from '@/services/context';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { type Song, titleOf } from './collection';
import { playOrPause } from './playback';

export function SongRow({ song, onDelete }: { song: Song; onDelete: () => void }): ReactNode {
  const { t } = useTranslation();
  const { documents } = useServices();
  const dispatch = useAppDispatch();
  const isChosen = useAppSelector((state) => state.backing.chosenId === song.id);
  const hasFile = documents.exists(song.localUri);
  const summary = t('backing.summary', {
    format: song.format.toUpperCase(),
    duration: formatDuration(song.durationMs),
  });
  return (
    <ListRow
      icon={hasFile ? 'musical-note' : 'alert-circle-outline'}
      title={titleOf(song)}
      detail={hasFile ? summary : t('backing.missing')}
      isCurrent={isChosen}
      onPress={() => dispatch(playOrPause(song))}
    >
      <IconButton
        icon="trash-outline"
        label={t('backing.delete', { name: titleOf(song) })}
        onPress={onDelete}
      />
    </ListRow>
  );
}
