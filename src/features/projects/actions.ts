import { nanoid } from '@reduxjs/toolkit';

import { draftUpdated, emptyDraft } from '@/features/loop/draft-slice';
import type { Loop } from '@/features/loop/model';
import { noticeShown } from '@/features/notices/slice';
import { stopPlayback } from '@/features/playback/controller';
import { uniqueName } from '@/lib/names';
import type { AppThunk } from '@/store';

import { type Project, projects } from './collection';
import { savingBegan, savingEnded } from './saving-slice';

const now = (): string => new Date().toISOString();

function freeName(name: string, others: Project[]): string {
  return uniqueName(
    name,
    others.map((project) => project.name),
  );
}

function newProject(name: string, loop: Loop, others: Project[]): Project {
  return { id: nanoid(), name: freeName(name, others), createdAt: now(), updatedAt: now(), loop };
}

/** Ignores the second half of a double tap, which would otherwise make a second project. */
function unlessSaving(save: AppThunk<Promise<boolean>>): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (getState().isSaving) return false;
    dispatch(savingBegan());
    const isStored = await dispatch(save);
    dispatch(savingEnded());
    return isStored;
  };
}

/**
 * Saves over the Draft's source if it keeps that name, and otherwise as a new project.
 * Resolves to whether it was stored. Until it is, the Draft counts as unsaved work.
 */
export function saveDraft(name: string, { asCopy = false } = {}): AppThunk<Promise<boolean>> {
  return unlessSaving(async (dispatch, getState) => {
    if (!(await dispatch(projects.read()))) return false;
    const { loop, sourceId } = getState().draft;
    const saved = getState().projects.items;
    const source = saved.find(({ id }) => id === sourceId);
    const project =
      source?.name === name && !asCopy
        ? { ...source, loop, updatedAt: now() }
        : newProject(name, loop, saved);

    dispatch(draftUpdated({ name: project.name, sourceId: project.id, isEdited: true }));
    if (!(await dispatch(projects.put(project)))) return false;
    const { draft } = getState();
    if (draft.loop === loop && draft.sourceId === project.id) {
      dispatch(draftUpdated({ isEdited: false }));
    }
    dispatch(noticeShown({ message: 'projectSaved', name: project.name }));
    return true;
  });
}

export function duplicateProject({
  name,
  loop,
}: Pick<Project, 'name' | 'loop'>): AppThunk<Promise<boolean>> {
  return unlessSaving(async (dispatch, getState) => {
    if (!(await dispatch(projects.read()))) return false;
    return dispatch(projects.put(newProject(name, loop, getState().projects.items)));
  });
}

export function renameProject(project: Project, name: string): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const others = getState().projects.items.filter(({ id }) => id !== project.id);
    return dispatch(projects.put({ ...project, name: freeName(name, others), updatedAt: now() }));
  };
}

/** Replaces the Draft with a project, or with a new loop at the practice tempo. */
export function openInDraft(chosen: Project | 'new'): AppThunk {
  return (dispatch, getState) => {
    const { items } = getState().projects;
    // Looked up again, because the Draft may have been saved over it since it was chosen.
    const project = items.find(({ id }) => chosen !== 'new' && id === chosen.id);
    const draft = project
      ? { name: project.name, sourceId: project.id, isEdited: false, loop: project.loop }
      : emptyDraft(getState().settings.tempo);
    dispatch(stopPlayback());
    dispatch(draftUpdated(draft));
  };
}
