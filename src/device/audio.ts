import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createEmitter } from '@/lib/emitter';
import type { AudioOutput, Player, PlayerStatus } from '@/services/audio';

const REPORT_INTERVAL_MS = 100;

function stateOf(status: AudioStatus): PlayerStatus['state'] {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'finished';
  if (!status.isLoaded) return 'loading';
  if (status.playing) return 'playing';
  // iOS has a third state, waiting to play, which is no pause.
  return status.timeControlStatus === 'paused' ? 'paused' : 'loading';
}

function createPlayer(uri: string): Player {
  const player = createAudioPlayer(
    { uri },
    // iOS would otherwise end the audio session after each sound, which can pause a video.
    { updateInterval: REPORT_INTERVAL_MS, keepAudioSessionActive: true },
  );
  const statuses = createEmitter<PlayerStatus>();
  const subscription = player.addListener('playbackStatusUpdate', (status) =>
    statuses.emit({
      state: stateOf(status),
      positionMs: status.currentTime * 1000,
      durationMs: status.duration * 1000,
    }),
  );

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    // Without the two tolerances, iOS may land anywhere.
    seek: (positionMs) => player.seekTo(positionMs / 1000, 0, 0),
    replace: (newUri) => player.replace({ uri: newUri }),
    setVolume(volume) {
      player.volume = volume;
    },
    setLooping(isLooping) {
      player.loop = isLooping;
    },
    setRate(rate) {
      player.shouldCorrectPitch = true;
      player.setPlaybackRate(rate, 'high');
    },
    onStatus: statuses.subscribe,
    release() {
      subscription.remove();
      player.remove();
      player.release();
    },
  };
}

export const audio: AudioOutput = {
  // Mixing with others keeps Android from pausing a video on every hit.
  configure: () =>
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }),
  createPlayer,
};
