import { nanoid } from '@reduxjs/toolkit';

import { UNPRACTISED } from '@/features/play-along/practice';
import { claimPlayback, stopSource } from '@/features/playback/controller';
import { preparationBegan } from '@/features/playback/slice';
import type { VideoAddress } from '@/lib/video/video-link';
import type { AppThunk, RootState } from '@/store';

import { type VideoLink, videos } from './collection';
import { playerReported, videoChosen } from './slice';

export function selectChosenLink({ video, videos: { items } }: RootState): VideoLink | undefined {
  return items.find(({ id }) => id === video.chosenId);
}

/** Which of the two shows, on a screen that has no room for both. */
export function selectVideoTurn(state: RootState): 'player' | 'links' {
  return selectChosenLink(state) && !state.video.isBrowsing ? 'player' : 'links';
}

function newLink(videoId: string, others: VideoLink[]): Omit<VideoLink, 'addedAt'> {
  return {
    id: nanoid(),
    videoId,
    startSeconds: 0,
    title: null,
    label: null,
    number: 1 + Math.max(0, ...others.map(({ number }) => number)),
    practice: UNPRACTISED,
  };
}

/** Saves a video and chooses it. One that is saved already moves to the top of the list. */
export function addVideo({ videoId, startSeconds }: VideoAddress): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(videos.read());
    const { items } = getState().videos;
    const known = items.find((item) => item.videoId === videoId) ?? newLink(videoId, items);
    const addedAt = new Date().toISOString();
    const link = { ...known, addedAt, startSeconds: startSeconds ?? known.startSeconds };
    dispatch(stopSource('video'));
    dispatch(videoChosen(link.id));
    if (startSeconds !== null) dispatch(playerReported({ positionMs: startSeconds * 1000 }));
    await dispatch(videos.put(link));
  };
}

/** Chooses a video, and has it play as soon as its player is ready. */
export function watchVideo({ id }: VideoLink): AppThunk {
  return (dispatch, getState) => {
    const { playback, video } = getState();
    if (video.chosenId === id && playback.state === 'playing') return;
    dispatch(stopSource('video'));
    dispatch(videoChosen(id));
    if (!video.isOnline) return;
    dispatch(claimPlayback('video'));
    dispatch(preparationBegan());
  };
}

export function deleteVideo({ id }: VideoLink): AppThunk {
  return (dispatch, getState) => {
    if (getState().video.chosenId === id) dispatch(stopSource('video'));
    void dispatch(videos.remove(id));
  };
}
