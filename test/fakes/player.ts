import { createEmitter } from '@/lib/emitter';

import { sleep } from './latency';

const REPORT_MS = 100;

/**
 * A player with the habits of the real ones. It loads, seeks and starts late. It stays at its end,
 * and sounds again on a seek unless it was paused. It throws once it has been released.
 */
export function createFakePlayer(firstUri, output) {
  const statuses = createEmitter();
  const timers = { load: null, start: null, report: null, end: null };
  let durationMs = 0;
  let restingMs = 0;
  let isLoaded = false;
  let seeksUnderWay = 0;
  let wantsToPlay = false;
  let sound = null;

  function positionMs() {
    if (!sound) return restingMs;
    const reachedMs = sound.fromMs + (Date.now() - sound.startedAt) * sound.rate;
    return player.isLooping ? reachedMs % durationMs : Math.min(reachedMs, durationMs);
  }

  function report(state) {
    const status = { state, positionMs: positionMs(), durationMs };
    Promise.resolve().then(() => player.isReleased || statuses.emit(status));
  }

  function silence() {
    clearTimeout(timers.start);
    clearTimeout(timers.end);
    clearInterval(timers.report);
    restingMs = positionMs();
    if (sound) sound.endedAt = Date.now();
    sound = null;
  }

  function startSounding() {
    const { uri, volume, rate } = player;
    sound = { uri, volume, rate, fromMs: restingMs, startedAt: Date.now(), endedAt: null };
    output.heard.push(sound);
    report('playing');
    timers.report = setInterval(() => report('playing'), REPORT_MS);
    if (player.isLooping) return;
    const finish = () => {
      silence();
      restingMs = durationMs;
      report('finished');
    };
    timers.end = setTimeout(finish, (durationMs - restingMs) / rate);
  }

  function startIfAble() {
    clearTimeout(timers.start);
    const isAble = wantsToPlay && isLoaded && seeksUnderWay === 0 && restingMs < durationMs;
    if (isAble && !sound) timers.start = setTimeout(startSounding, output.latencyMs());
  }

  function load(uri) {
    silence();
    clearTimeout(timers.load);
    Object.assign(player, { uri });
    isLoaded = false;
    restingMs = 0;
    timers.load = setTimeout(() => {
      const verdict = output.durationOf(uri);
      if (verdict === 'never loads') return;
      if (verdict === 'fails') return report('failed');
      durationMs = verdict;
      isLoaded = true;
      report('paused');
      startIfAble();
    }, output.latencyMs());
  }

  const commands = {
    play() {
      if (output.isInCall) throw new Error('Session activation failed');
      output.playCalls.push(player.uri);
      wantsToPlay = true;
      startIfAble();
    },
    pause() {
      const wasSounding = sound !== null;
      wantsToPlay = false;
      silence();
      if (wasSounding) report('paused');
    },
    async seek(toMs) {
      silence();
      seeksUnderWay += 1;
      await sleep(output.latencyMs());
      seeksUnderWay -= 1;
      restingMs = Math.min(toMs, durationMs);
      startIfAble();
    },
    replace: load,
    setVolume: (volume) => void (player.volume = volume),
    setLooping: (isLooping) => void (player.isLooping = isLooping),
    setRate(rate) {
      player.rate = rate;
      if (!sound) return;
      silence();
      startSounding();
    },
    release() {
      wantsToPlay = false;
      silence();
      clearTimeout(timers.load);
      player.isReleased = true;
    },
  };

  const player = {
    volume: 1,
    rate: 1,
    isLooping: false,
    isReleased: false,
    isSounding: () => sound !== null,
    positionMs,
    onStatus: statuses.subscribe,
  };
  for (const [name, command] of Object.entries(commands)) {
    player[name] = (...args) => {
      if (player.isReleased) throw new Error(`${name}() on a released player`);
      return command(...args);
    };
  }

  load(firstUri);
  return player;
}
