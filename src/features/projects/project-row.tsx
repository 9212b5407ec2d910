import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui/group';
import { ListRow } from '@/components/ui/list-row';
import { MoreButton } from '@/components/ui/more-button';
import { lengthInBars } from '@/features/loop/wording';
import { formatDay } from '@/lib/format';

import type { Project } from './collection';

// The rows are separate views that together look like one group.
const JOINED_ABOVE = { paddingTop: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 };
const JOINED_BELOW = { paddingBottom: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 };

type ProjectRowProps = {
  project: Project;
  isFirst: boolean;
  isLast: boolean;
  onOpen: () => void;
  onMore: () => void;
};

export function ProjectRow({
  project,
  isFirst,
  isLast,
  onOpen,
  onMore,
}: ProjectRowProps): ReactNode {
  const { t, i18n } = useTranslation();
  const detail = t('projects.summary', {
    length: lengthInBars(t, project.loop.bars),
    tempo: project.loop.tempo,
    day: formatDay(project.updatedAt, i18n.language),
  });
  return (
    <Group style={{ ...(!isFirst && JOINED_ABOVE), ...(!isLast && JOINED_BELOW) }}>
      <ListRow icon="repeat-outline" title={project.name} detail={detail} onPress={onOpen}>
        <MoreButton name={project.name} onPress={onMore} />
      </ListRow>
    </Group>
  );
}
