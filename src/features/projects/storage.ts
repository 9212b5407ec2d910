import { draftUpdated } from '@/features/loop/draft-slice';
import { isLoop } from '@/features/loop/is-loop';
import { hasFields, isDateTime, isText } from '@/lib/storage/guards';
import type { AppThunk } from '@/store';

import { type Project, projectPut, projectRemoved, projectsRead } from './slice';

/** One self-contained record a project, so that every change is a single write. */
const KEY_PREFIX = 'project/';

export const projectKey = (id: string): string => KEY_PREFIX + id;

const isProject = hasFields<Project>({
  id: isText,
  name: isText,
  createdAt: isDateTime,
  updatedAt: isDateTime,
  loop: isLoop,
});

/** The Draft takes its source's name, and becomes unsaved work if its source has gone. */
function followSource(): AppThunk {
  return (dispatch, getState) => {
    const { draft, projects } = getState();
    if (draft.sourceId === null) return;
    const source = projects.saved.find(({ id }) => id === draft.sourceId);
    dispatch(draftUpdated(source ? { name: source.name } : { sourceId: null, isEdited: true }));
  };
}

/** Resolves to whether the list is there to use. */
export function readProjects(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { records }) => {
    if (getState().projects.reading === 'done') return true;
    const projects = await records.readAll(KEY_PREFIX, isProject);
    dispatch(projectsRead(projects));
    if (projects) dispatch(followSource());
    return projects !== null;
  };
}

/** Resolves to whether it was stored. Either way, the list has it. */
export function storeProject(project: Project): AppThunk<Promise<boolean>> {
  return (dispatch, _, { records }) => {
    dispatch(projectPut(project));
    dispatch(followSource());
    return records.write(projectKey(project.id), project);
  };
}

export function deleteProject({ id }: Project): AppThunk<Promise<boolean>> {
  return (dispatch, _, { records }) => {
    dispatch(projectRemoved(id));
    dispatch(followSource());
    return records.remove(projectKey(id));
  };
}
