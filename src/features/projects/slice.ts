import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Loop } from '@/features/loop/model';

export type Project = {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
  loop: Loop;
};

type Projects = {
  /** The latest edit first. They are read when first needed, so that they never slow the launch. */
  saved: Project[];
  reading: 'pending' | 'done' | 'failed';
  isSaving: boolean;
};

const initialState: Projects = { saved: [], reading: 'pending', isSaving: false };

export const projectsSlice = createSlice({
  name: 'projects',
  initialState,
  reducers: {
    projectsRead(projects, { payload }: PayloadAction<Project[] | null>) {
      if (projects.reading === 'done') return;
      projects.reading = payload ? 'done' : 'failed';
      projects.saved = [...(payload ?? [])].sort(
        (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
      );
    },
    projectPut(projects, { payload }: PayloadAction<Project>) {
      projects.saved = [payload, ...projects.saved.filter(({ id }) => id !== payload.id)];
    },
    projectRemoved(projects, { payload }: PayloadAction<string>) {
      projects.saved = projects.saved.filter(({ id }) => id !== payload);
    },
    savingChanged(projects, { payload }: PayloadAction<boolean>) {
      projects.isSaving = payload;
    },
  },
});

export const { projectsRead, projectPut, projectRemoved, savingChanged } = projectsSlice.actions;
