import type { Wiring } from '@/store';

import { SONG_FOLDER, songs } from './collection';

/** Removes the copies that being killed in mid-import or mid-delete left without a record. */
export async function sweepStrayCopies({ documents, storage }: Wiring): Promise<void> {
  // Listed first, so that a file imported from now on cannot be taken for a stray.
  const fileNames = documents.list(SONG_FOLDER);
  if (fileNames.length === 0) return;
  const keys = await storage.keys();
  for (const fileName of fileNames) {
    const [id] = fileName.split('.');
    // A record that was set aside has its old key inside its new one, and keeps its file.
    const hasRecord = keys.some((key) => key.includes(songs.keyOf(id)));
    if (!hasRecord) documents.remove(`${SONG_FOLDER}/${fileName}`);
  }
}
