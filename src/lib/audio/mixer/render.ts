import { SOUND_NAMES, type SoundName } from '@/constants/drums';
import type { SoundFiles } from '@/services/audio';
import type { Stroke } from '@/services/engine';

import { clamp, sum } from '../../numbers';
import { wavSamples } from '../wav';
import { add, addThree, amplify } from './samples';
import { inBlocks, type Work } from './work';

export type SoundBank = Record<SoundName, Int16Array>;

export async function loadSoundBank(sounds: SoundFiles): Promise<SoundBank> {
  const entries = SOUND_NAMES.map(async (name) => [name, wavSamples(await sounds.bytes(name))]);
  return Object.fromEntries(await Promise.all(entries));
}

function mixInto(target: Int32Array, source: Int32Array): Work {
  return inBlocks(source.length, (from, to) =>
    add(target.subarray(from, to), source.subarray(from, to)),
  );
}

function copyInto(target: Int32Array, source: Int32Array): Work {
  return inBlocks(source.length, (from, to) => target.set(source.subarray(from, to), from));
}

export function* sumLanes([first, ...others]: Int32Array[], frames: number): Work<Int32Array> {
  const mix = new Int32Array(frames);
  if (first) yield* copyInto(mix, first);
  if (others.length === 3) {
    yield* inBlocks(frames, (from, to) =>
      addThree(
        mix.subarray(from, to),
        others.map((lane) => lane.subarray(from, to)),
      ),
    );
  } else {
    for (const lane of others) yield* mixInto(mix, lane);
  }
  return mix;
}

/** The part of a stroke's sound that falls inside a mix of this length. */
function partInside(stroke: Stroke, frames: number, bank: SoundBank): [from: number, to: number] {
  const from = Math.max(0, -stroke.frame);
  const to = Math.min(bank[stroke.sound].length, frames - stroke.frame);
  return [from, Math.max(from, to)];
}

function* atGain(pcm: Int16Array, gain: number): Work<Int32Array> {
  const sound = new Int32Array(pcm.length);
  yield* inBlocks(pcm.length, (from, to) =>
    amplify(sound.subarray(from, to), pcm.subarray(from, to), gain),
  );
  return sound;
}

export function* renderStrokes(
  strokes: Stroke[],
  frames: number,
  bank: SoundBank,
): Work<Int32Array> {
  const mix = new Int32Array(frames);
  // A part has few distinct gains, so each is multiplied out once and then only added.
  const soundsAtGain = new Map<string, Int32Array>();
  let silentFrom = 0;
  for (const stroke of [...strokes].sort((a, b) => a.frame - b.frame)) {
    const [from, to] = partInside(stroke, frames, bank);
    if (from === to) continue;
    const key = `${stroke.sound} ${stroke.gain}`;
    const sound = soundsAtGain.get(key) ?? (yield* atGain(bank[stroke.sound], stroke.gain));
    soundsAtGain.set(key, sound);
    // Only what overlaps an earlier stroke has to be added. The rest is copied, at almost no cost.
    const part = sound.subarray(from, to);
    const start = stroke.frame + from;
    const overlap = clamp(silentFrom - start, 0, part.length);
    yield* mixInto(mix.subarray(start), part.subarray(0, overlap));
    yield* copyInto(mix.subarray(start + overlap), part.subarray(overlap));
    silentFrom = Math.max(silentFrom, start + part.length);
  }
  return mix;
}

/** How many frames `renderStrokes` has to add up. */
export function framesToAdd(strokes: Stroke[], frames: number, bank: SoundBank): number {
  return sum(
    strokes.map((stroke) => partInside(stroke, frames, bank)).map(([from, to]) => to - from),
  );
}
