import { latencies } from './latency';
import { createFakePlayer } from './player';

const MOST_PLAYERS = 16;

/** `durationOf(uri)` gives milliseconds, 'fails' or 'never loads'. */
export function createFakeAudio(durationOf, seed) {
  let pausedByCall = [];
  const audio = {
    durationOf,
    latencyMs: latencies(seed, 30, 150),
    isInCall: false,
    created: [],
    /** The URI of each `play()`, as it is called. */
    playCalls: [],
    /** Each stretch of sound that reached the speaker. */
    heard: [],

    alive: () => audio.created.filter((player) => !player.isReleased),
    /** The players that are alive, but for the live drum's. */
    accompanying: () => audio.alive().filter((player) => !player.uri.startsWith('asset:')),

    async configure() {},
    createPlayer(uri) {
      if (audio.alive().length === MOST_PLAYERS) throw new Error('No audio track is left');
      const player = createFakePlayer(uri, audio);
      audio.created.push(player);
      return player;
    },

    beginCall() {
      audio.isInCall = true;
      pausedByCall = audio.alive().filter((player) => player.isSounding());
      pausedByCall.forEach((player) => player.pause());
    },
    /** The system resumes what it paused, whatever the app has asked since. */
    endCall() {
      audio.isInCall = false;
      pausedByCall.filter((player) => !player.isReleased).forEach((player) => player.play());
    },
  };
  return audio;
}
