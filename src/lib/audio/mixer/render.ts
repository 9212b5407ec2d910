import { SOUND_NAMES, type SoundName } from '@/constants/drums';
import type { SoundFiles } from '@/services/audio';
import type { Stroke } from '@/services/engine';

import { sum } from '../../numbers';
import { wavSamples } from '../wav';
import { add, amplify } from './samples';
import { inBlocks, type Work } from './work';

export type SoundBank = Record<SoundName, Int16Array>;

export async function loadSoundBank(sounds: SoundFiles): Promise<SoundBank> {
  const entries = SOUND_NAMES.map(async (name) => [name, wavSamples(await sounds.bytes(name))]);
  return Object.fromEntries(await Promise.all(entries));
}

export function mixInto(target: Int32Array, source: Int32Array): Work {
  return inBlocks(source.length, (from, to) =>
    add(target.subarray(from, to), source.subarray(from, to)),
  );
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
  for (const stroke of strokes) {
    const [from, to] = partInside(stroke, frames, bank);
    if (from === to) continue;
    const key = `${stroke.sound} ${stroke.gain}`;
    const sound = soundsAtGain.get(key) ?? (yield* atGain(bank[stroke.sound], stroke.gain));
    soundsAtGain.set(key, sound);
    yield* mixInto(mix.subarray(stroke.frame + from), sound.subarray(from, to));
  }
  return mix;
}

/** How many frames `renderStrokes` has to add up. */
export function framesToAdd(strokes: Stroke[], frames: number, bank: SoundBank): number {
  return sum(
    strokes.map((stroke) => partInside(stroke, frames, bank)).map(([from, to]) => to - from),
  );
}
