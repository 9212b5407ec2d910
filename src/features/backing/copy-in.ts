import { nanoid } from '@reduxjs/toolkit';

import { UNPRACTISED } from '@/features/play-along/practice';
import { measureDuration } from '@/lib/audio/measure';
import { formatOf } from '@/lib/audio-files/format';
import type { Device } from '@/services';
import type { PickedFile } from '@/services/files';

import { type Song, SONG_FOLDER } from './collection';

const LARGEST_BYTES = 2 * 1024 ** 3;
/** With less than this free after a failed copy, it was the disk that stopped it. */
const FULL_BELOW_BYTES = 8 * 1024 ** 2;

type Refusal = 'tooLarge' | 'diskFull' | 'unplayable';
type Tools = Pick<Device, 'audio' | 'documents'>;

async function judge(
  picked: PickedFile,
  id: string,
  copyPath: string,
  tools: Tools,
): Promise<Song | Refusal> {
  const { audio, documents } = tools;
  const { size, format } = documents.inspect(copyPath, (file) => ({
    size: file.size,
    format: formatOf(file, picked.name),
  }));
  if (size > LARGEST_BYTES) return 'tooLarge';
  if (!format) return 'unplayable';

  // iOS picks its parser by the extension, so the copy takes its real one before the player judges.
  const localUri = `${SONG_FOLDER}/${id}.${format}`;
  await documents.move(copyPath, localUri);
  const durationMs = await measureDuration(audio, documents.uri(localUri));
  if (durationMs <= 0) {
    documents.remove(localUri);
    return 'unplayable';
  }
  const fileName = picked.name.normalize('NFC');
  const addedAt = new Date().toISOString();
  return { id, fileName, localUri, format, durationMs, addedAt, practice: UNPRACTISED };
}

/** Makes the app's own copy of a picked file. A refusal leaves none behind. */
export async function copyIn(picked: PickedFile, tools: Tools): Promise<Song | Refusal> {
  const { documents } = tools;
  const statedSize = picked.size ?? 0;
  const id = nanoid();
  const copyPath = `${SONG_FOLDER}/${id}.part`;
  try {
    if (statedSize > LARGEST_BYTES) return 'tooLarge';
    if (statedSize > documents.freeBytes()) return 'diskFull';
    await documents.copyFrom(picked.uri, copyPath);
    return await judge(picked, id, copyPath, tools);
  } catch {
    return documents.freeBytes() < FULL_BELOW_BYTES ? 'diskFull' : 'unplayable';
  } finally {
    documents.remove(copyPath);
    picked.release();
  }
}
