import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { EmptyList } from '@/components/ui/empty-list';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { MoreButton } from '@/components/ui/more-button';
import { useSheet } from '@/components/ui/use-sheet';
import { formatDay, formatDuration } from '@/lib/format';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { nameOfLink, type VideoLink, videos } from './collection';
import { LinkMenu } from './link-menu';
import { watchVideo } from './links';

export function LinkList(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { items, reading } = useAppSelector((state) => state.videos);
  const [menuLink, setMenuLink] = useState<VideoLink | null>(null);
  const [menu, openMenu] = useSheet();

  function showMenu(link: VideoLink): void {
    setMenuLink(link);
    openMenu();
  }

  return (
    <>
      <List
        data={items}
        renderItem={({ item }) => <LinkRow link={item} onMore={() => showMenu(item)} />}
        ListEmptyComponent={
          <EmptyList reading={reading} onRetry={() => dispatch(videos.read())}>
            <EmptyState icon="link-outline" message={t('video.pasteHint')} />
          </EmptyList>
        }
      />
      {menuLink && <LinkMenu link={menuLink} {...menu} />}
    </>
  );
}

function LinkRow({ link, onMore }: { link: VideoLink; onMore: () => void }): ReactNode {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const isChosen = useAppSelector((state) => state.video.chosenId === link.id);
  const name = nameOfLink(t, link);
  const detail = t(link.startSeconds > 0 ? 'video.addedWithStart' : 'video.added', {
    day: formatDay(link.addedAt, i18n.language),
    start: formatDuration(link.startSeconds * 1000),
  });

  function watch(): void {
    Keyboard.dismiss();
    dispatch(watchVideo(link));
  }

  return (
    <ListRow icon="play" title={name} detail={detail} isCurrent={isChosen} onPress={watch}>
      <MoreButton name={name} onPress={onMore} />
    </ListRow>
  );
}
