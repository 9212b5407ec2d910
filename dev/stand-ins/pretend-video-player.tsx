import { formatDuration } from '@/lib/format';
import type { VideoEvent, VideoFailure, VideoPlayerProps } from '@/services/video';
import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, Text } from 'react-native';

const TICK_MS = 100;
const LENGTH_MS = 180_000;
const RATES = [0.25, 0.5, 0.75, 1, 1.25, 1.5, 2];

/** Paste youtu.be/ and one of these ids to see that failure when it plays. */
const FAILING_IDS: Record<string, VideoFailure | undefined> = {
  blocked0000: 'blocked',
  removed0000: 'gone',
  broken00000: 'broken',
};

/** A clock in place of the embedded player, so that the preview needs no network. */
export function PretendVideoPlayer({
  videoId,
  startSeconds,
  ref,
  onEvent,
}: VideoPlayerProps): ReactNode {
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionMs, setPositionMs] = useState(startSeconds * 1000);
  const [rate, setRate] = useState(1);
  const report = useEffectEvent((event: VideoEvent) => onEvent(event));
  const failure = FAILING_IDS[videoId];

  useImperativeHandle(
    ref,
    () => ({
      play: () => setIsPlaying(true),
      pause: () => setIsPlaying(false),
      seek: setPositionMs,
      setRate,
    }),
    [],
  );

  useEffect(() => {
    const timer = setTimeout(() => report({ type: 'ready', rates: RATES }), TICK_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!isPlaying) return;
    report(failure ? { type: 'failed', failure } : { type: 'playing' });
    const timer = setInterval(
      () => setPositionMs((ms) => (ms + TICK_MS * rate) % LENGTH_MS),
      TICK_MS,
    );
    return () => {
      clearInterval(timer);
      report({ type: 'paused' });
    };
  }, [isPlaying, rate, failure]);

  useEffect(() => report({ type: 'progress', positionMs }), [positionMs]);

  return (
    <Pressable
      role="button"
      aria-label={isPlaying ? 'Pause video' : 'Play video'}
      onPress={() => setIsPlaying(!isPlaying)}
      style={{
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        backgroundColor: '#222',
      }}
    >
      <Text style={{ color: 'white', fontSize: 32 }}>
        {isPlaying ? formatDuration(positionMs) : '▶'}
      </Text>
      <Text style={{ color: 'white' }}>
        Stand-in player · {videoId} · {rate}×
      </Text>
    </Pressable>
  );
}
