import { isLoop } from '@/features/loop/is-loop';
import type { Loop } from '@/features/loop/model';
import { hasFields, isDateTime, isText } from '@/lib/guards';
import { createCollection } from '@/store/collection';

export type Project = {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
  loop: Loop;
};

const isProject = hasFields<Project>({
  id: isText,
  name: isText,
  createdAt: isDateTime,
  updatedAt: isDateTime,
  loop: isLoop,
});

export const projects = createCollection('projects', isProject, (project) => project.updatedAt);
