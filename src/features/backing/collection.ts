import { isPractice, type Practice } from '@/features/play-along/practice';
import { AUDIO_FORMATS, type AudioFormat } from '@/lib/audio-files/format';
import { hasFields, isDateTime, isOneOf, isText, isWholeNumber } from '@/lib/guards';
import { createCollection } from '@/store/collection';

/** In the document directory. modules/backup-exclusion names it too. */
export const SONG_FOLDER = 'songs';

export type Song = {
  id: string;
  /** The name that it was picked under. */
  fileName: string;
  /** Relative to the document directory. */
  localUri: string;
  format: AudioFormat;
  durationMs: number;
  addedAt: string;
  practice: Practice;
};

const isSong = hasFields<Song>({
  id: isText,
  fileName: isText,
  localUri: isText,
  format: isOneOf(AUDIO_FORMATS),
  durationMs: isWholeNumber,
  addedAt: isDateTime,
  practice: isPractice,
});

export const songs = createCollection('songs', isSong, (song) => song.addedAt);

export function titleOf({ fileName }: Song): string {
  return fileName.replace(/(.)\.(mp3|m4a|mp4|wav)$/i, '$1');
}
