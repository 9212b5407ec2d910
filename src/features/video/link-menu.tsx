import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetProps } from '@/components/ui/bottom-sheet';
import { RowMenu } from '@/components/ui/row-menu';
import { useAppDispatch } from '@/store/hooks';

import { nameOfLink, type VideoLink, videos } from './collection';
import { deleteVideo } from './links';

export function LinkMenu({ link, ...menu }: SheetProps & { link: VideoLink }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const name = nameOfLink(t, link);
  return (
    <RowMenu
      {...menu}
      title={name}
      name={link.label ?? ''}
      mayBeUnnamed
      deleteQuestion={{ title: t('common.deleteNamed', { name }), note: t('video.deleteNote') }}
      onRename={(label) => dispatch(videos.put({ ...link, label: label || null }))}
      onDelete={() => dispatch(deleteVideo(link))}
    />
  );
}
