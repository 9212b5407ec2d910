import type { TFunction } from 'i18next';

import { isPractice, type Practice } from '@/features/play-along/practice';
import { hasFields, isDateTime, isNullOr, isText, isWholeNumber } from '@/lib/guards';
import { isVideoId } from '@/lib/video/video-link';
import { createCollection } from '@/store/collection';

export type VideoLink = {
  id: string;
  videoId: string;
  startSeconds: number;
  /** Titles are never fetched, so this stays null. */
  title: string | null;
  /** The user's own name for it. */
  label: string | null;
  /** Names it until it has a label: "Video 3". */
  number: number;
  addedAt: string;
  practice: Practice;
};

const isVideoLink = hasFields<VideoLink>({
  id: isText,
  videoId: isVideoId,
  startSeconds: isWholeNumber,
  title: isNullOr(isText),
  label: isNullOr(isText),
  number: isWholeNumber,
  addedAt: isDateTime,
  practice: isPractice,
});

export const videos = createCollection('videos', isVideoLink, (link) => link.addedAt);

export function nameOfLink(t: TFunction, { label, number }: VideoLink): string {
  return label ?? t('video.numbered', { number });
}
