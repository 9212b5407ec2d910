import * as fc from 'fast-check';

import { selectIsRunning } from '@/features/playback/slice';
import { projects } from '@/features/projects/collection';

import { ACTIONS } from './actions';
import { afterKill, createFakeDevice, slowDown } from '../fakes/device';
import { launchHeadless, pass, settled } from '../support/headless';
import { don, loopOf, storedDraft } from '../support/stored';
import { decodeWav } from '../support/wav';

const actionsOf = (mode) =>
  fc.constantFrom(...Object.keys(ACTIONS).filter((name) => ACTIONS[name].mode === mode));

/** Several actions in one mode, so that they meet one another's unfinished work. */
function anyVisitTo(mode) {
  const action = fc.oneof({ arbitrary: actionsOf(mode), weight: 3 }, actionsOf(undefined));
  const pauseMs = fc.constantFrom(0, 20, 120, 500, 1500);
  return fc.array(fc.tuple(action, fc.nat(100), pauseMs), {
    minLength: 4,
    maxLength: 16,
    size: 'max',
  });
}

const anyVisit = fc.oneof(...['jiuchi', 'backing', 'loop'].map(anyVisitTo));
const anyUse = fc.array(anyVisit, { minLength: 1, maxLength: 8 }).map((visits) => visits.flat());

/** Checks `afterStep` and `atEnd` on random uses of the real store, controller and engine. */
function overRandomUse({ afterStep = () => {}, atEnd = () => {} }, seed) {
  const property = fc.asyncProperty(anyUse, async (steps) => {
    jest.clearAllTimers();
    const device = createFakeDevice({
      stored: storedDraft(loopOf({ bars: 1, tempo: 240, taiko: [don(0)] })),
      seed,
    });
    slowDown(device, 0.1);
    const app = await launchHeadless(device);
    ACTIONS.importSong(app, 0);
    await pass(600);
    for (const [action, number, pauseMs] of steps) {
      ACTIONS[action](app, number);
      await pass(pauseMs);
      afterStep(app);
    }
    await atEnd(app);
  });
  return fc.assert(property, { numRuns: 30, seed });
}

const soundingCount = ({ audio }) =>
  audio.accompanying().filter((player) => player.isSounding()).length;

async function stopAndRest(app) {
  ACTIONS.fillOrFreeDisk(app, 100);
  app.audio.endCall();
  ACTIONS.stop(app);
  await pass(5000);
}

test('one accompaniment sounds at most, and none once stopped or paused', () =>
  overRandomUse(
    {
      afterStep: (app) =>
        expect(soundingCount(app)).toBeLessThanOrEqual(selectIsRunning(app.state()) ? 1 : 0),
    },
    1,
  ));

test('left alone, the app is never stuck in mid-action', () =>
  overRandomUse(
    {
      async atEnd(app) {
        await pass(20_000);
        const { playback, backing, isSaving } = app.state();
        expect([playback.isPreparing, isSaving, backing.importStage]).toEqual([
          false,
          false,
          'idle',
        ]);
        expect(playback.state).toMatch(soundingCount(app) === 1 ? /playing/ : /idle|paused/);
      },
    },
    2,
  ));

test('Stop leaves no player or timer', () =>
  overRandomUse(
    {
      async atEnd(app) {
        await stopAndRest(app);
        expect([app.audio.accompanying().length, jest.getTimerCount()]).toEqual([0, 0]);
      },
    },
    3,
  ));

test('no file is left but whole exports and listed songs', () =>
  overRandomUse(
    {
      async atEnd(app) {
        await stopAndRest(app);
        const isWholeExport = (path) =>
          path.startsWith('exports/') && decodeWav(app.cache.contents.get(path));
        const isListed = (path) =>
          app.state().songs.items.some(({ localUri }) => localUri === path);
        const paths = [...app.cache.paths(), ...app.documents.paths()];
        expect(paths.filter((path) => !isWholeExport(path) && !isListed(path))).toEqual([]);
      },
    },
    4,
  ));

test('what the app showed on leaving is what it opens with', () =>
  overRandomUse(
    {
      async atEnd(app) {
        const workIn = async ({ dispatch, state }) => {
          await settled(dispatch(projects.read()));
          return [state().settings, state().draft, new Set(state().projects.items)];
        };
        await stopAndRest(app);
        const work = await workIn(app);
        app.system.leaveApp();
        await pass(200);
        expect(await workIn(await launchHeadless(afterKill(app)))).toEqual(work);
      },
    },
    5,
  ));
