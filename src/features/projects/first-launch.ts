import type { Wiring } from '@/store';

import { type Project, projects } from './collection';
import { EXAMPLES } from './examples';

/** Only its presence counts, so that examples stay deleted even if this record is damaged. */
const MARKER_KEY = 'examples-added';

async function addExamples({ records, storage, translator }: Wiring): Promise<void> {
  const now = new Date().toISOString();
  for (const { id, loop } of EXAMPLES) {
    // An earlier launch may have got this far, and the user may have edited what it added.
    if ((await storage.get(projects.keyOf(id))) !== null) continue;
    const name = translator.t(`projects.examples.${id}`);
    const project: Project = { id, name, createdAt: now, updatedAt: now, loop };
    if (!(await records.write(projects.keyOf(id), project))) return;
  }
  await records.write(MARKER_KEY, true);
}

export async function addExamplesOnce(wiring: Wiring): Promise<void> {
  try {
    if ((await wiring.storage.get(MARKER_KEY)) === null) await addExamples(wiring);
  } catch {
    // The app works without them, and the next launch tries again.
  }
}
