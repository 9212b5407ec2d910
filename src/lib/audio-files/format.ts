import type { FileReader } from '@/services/files';

import { isMp3 } from './mp3';
import { mp4TrackKinds } from './mp4';
import { readTag } from './read-tag';

export const AUDIO_FORMATS = ['mp3', 'm4a', 'mp4', 'wav'] as const;
export type AudioFormat = (typeof AUDIO_FORMATS)[number];

/** A file's real format, or null if it is none of the four or has no sound track. */
export function formatOf(file: FileReader, fileName: string): AudioFormat | null {
  if (readTag(file, 0) === 'RIFF') return readTag(file, 8) === 'WAVE' ? 'wav' : null;
  if (readTag(file, 4) !== 'ftyp') return isMp3(file) ? 'mp3' : null;

  const tracks = mp4TrackKinds(file);
  if (!tracks.includes('soun')) return null;
  // Without a picture, M4A and MP4 are one format, so the name may say which to call it.
  return tracks.includes('vide') || /\.mp4$/i.test(fileName) ? 'mp4' : 'm4a';
}
