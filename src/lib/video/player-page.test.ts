import { createContext, runInContext } from 'node:vm';

import * as fc from 'fast-check';

import { readPlayerMessage } from './player-messages';
import { playerControls, playerPage } from './player-page';

/** Runs the real page's script against a fake of the IFrame API. */
function openPage() {
  const page = { events: [], time: 0 };
  const player = {
    playVideo: jest.fn(),
    pauseVideo: jest.fn(),
    seekTo: jest.fn(),
    setPlaybackRate: jest.fn(),
    getAvailablePlaybackRates: () => [0.5, 1],
    getCurrentTime: () => page.time,
  };
  const window = createContext({
    setInterval,
    window: {
      ReactNativeWebView: { postMessage: (text) => page.events.push(readPlayerMessage(text)) },
    },
    document: {
      createElement: () => ({}),
      head: { appendChild: (script) => (page.apiScript = script) },
    },
    YT: {
      Player: function (_, options) {
        page.options = options;
        return player;
      },
    },
  });
  const run = (script) => runInContext(script, window);
  run(playerPage('aaaaaaaaaaa', 42).match(/<script>(.*)<\/script>/s)[1]);
  run('onYouTubeIframeAPIReady()');
  return Object.assign(page, { player, controls: playerControls(run) });
}

test("it embeds the video inline, from its start time, under the app's own origin", () => {
  expect(openPage().options).toMatchObject({
    videoId: 'aaaaaaaaaaa',
    playerVars: { playsinline: 1, start: 42, origin: 'https://app.uchikomi.taiko' },
  });
});

test("it reports the player's rates when it is ready", () => {
  const { options, events } = openPage();

  options.events.onReady();

  expect(events).toEqual([{ type: 'ready', rates: [0.5, 1] }]);
});

test('it reports the position only when that has moved', () => {
  const page = openPage();
  page.options.events.onReady();

  page.time = 43.5;
  jest.advanceTimersByTime(1000);

  expect(page.events.slice(1)).toEqual([{ type: 'progress', positionMs: 43_500 }]);
});

test.each([
  [0, { type: 'ended' }],
  [1, { type: 'playing' }],
  [2, { type: 'paused' }],
  [5, null],
])('state %i is reported as %j', (data, event) => {
  const { options, events } = openPage();

  options.events.onStateChange({ data });

  expect(events).toEqual([event]);
});

test.each([
  [101, 'blocked'],
  [150, 'blocked'],
  [100, 'gone'],
  [2, 'broken'],
  [5, 'broken'],
  [153, 'broken'],
])('error %i is reported as %s', (data, failure) => {
  const { options, events } = openPage();

  options.events.onError({ data });

  expect(events).toEqual([{ type: 'failed', failure }]);
});

test('it reports a failure when the API cannot be loaded', () => {
  const { apiScript, events } = openPage();

  apiScript.onerror();

  expect(events).toEqual([{ type: 'failed', failure: 'broken' }]);
});

test.each([
  ['play', [], 'playVideo', []],
  ['pause', [], 'pauseVideo', []],
  ['seek', [62_500], 'seekTo', [62.5, true]],
  ['setRate', [0.75], 'setPlaybackRate', [0.75]],
])('%s(%j) reaches the player as %s', (control, args, method, expected) => {
  const { controls, player } = openPage();

  controls[control](...args);

  expect(player[method]).toHaveBeenCalledWith(...expected);
});

test('no page is made for anything but a video id', () => {
  expect(() => playerPage("');alert(1)", 0)).toThrow('Not a video id');
});

test('a message that the page would not send is ignored', () => {
  const wrongValues = fc.string().map((value) => JSON.stringify({ name: 'time', value }));
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.json(), wrongValues),
      (text) => void expect(readPlayerMessage(text)).toBeNull(),
    ),
  );
});
