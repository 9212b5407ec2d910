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

function newLink(address: VideoAddress, others: VideoLink[]): VideoLink {
  return {
    id: nanoid(),
    videoId: address.videoId,
    startSeconds: address.startSeconds ?? 0,
    title: null,
    label: null,
    number: 1 + Math.max(0, ...others.map(({ number }) => number)),
    addedAt: new Date().toISOString(),
    practice: UNPRACTISED,
  };
}

/** Saves a video and chooses it. One that is saved already takes only a new start time. */
export function addVideo(address: VideoAddress): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(videos.read());
    const { items } = getState().videos;
    const saved = items.find(({ videoId }) => videoId === address.videoId);
    const link = saved
      ? { ...saved, startSeconds: address.startSeconds ?? saved.startSeconds }
      : newLink(address, items);
    dispatch(stopSource('video'));
    dispatch(videoChosen(link.id));
    if (address.startSeconds !== null)
      dispatch(playerReported({ positionMs: address.startSeconds * 1000 }));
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
