import { useEffect, useRef, useState } from 'react';

import { playScore, stopSource } from '@/features/playback/controller';
import { settingsChanged } from '@/features/settings/slice';
import { patternScore } from '@/lib/rhythm/patterns';
import { useServices } from '@/services/context';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { CALIBRATION_TAPS, CALIBRATION_TEMPO, measureDelay } from './measure-delay';

/** With their eyes closed, players tap on after the last click. That must not start it again. */
const RUN_ON_MS = 1200;

export type Calibration = {
  stage: 'start' | 'tapping' | 'done' | 'scattered';
  taps: number;
  tap(): void;
};

export function useCalibration(): Calibration {
  const { clock, scheduler } = useServices();
  const dispatch = useAppDispatch();
  const isClicking = useAppSelector((state) => state.playback.source === 'calibration');
  const [positionsMs, setPositionsMs] = useState<number[]>([]);
  const [outcome, setOutcome] = useState<'done' | 'scattered' | null>(null);
  const lastTapMs = useRef(-Infinity);
  useEffect(() => () => dispatch(stopSource('calibration')), [dispatch]);

  function start(): void {
    setPositionsMs([]);
    setOutcome(null);
    dispatch(playScore('calibration', patternScore('click', CALIBRATION_TEMPO)));
  }

  function count(clockMs: number): void {
    // The player's own position, not the heard one: the gap between them is what is being measured.
    const positionMs = scheduler.positionAt(clockMs);
    if (positionMs === null) return;
    const all = [...positionsMs, positionMs];
    setPositionsMs(all);
    if (all.length < CALIBRATION_TAPS) return;

    const calibrationMs = measureDelay(all);
    dispatch(stopSource('calibration'));
    setOutcome(calibrationMs === null ? 'scattered' : 'done');
    if (calibrationMs !== null) dispatch(settingsChanged({ calibrationMs }));
  }

  return {
    stage: isClicking ? 'tapping' : (outcome ?? 'start'),
    taps: positionsMs.length,
    tap() {
      const nowMs = clock.now();
      if (isClicking) count(nowMs);
      else if (!outcome || nowMs - lastTapMs.current > RUN_ON_MS) start();
      lastTapMs.current = nowMs;
    },
  };
}
