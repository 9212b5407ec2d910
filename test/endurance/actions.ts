import { DRUMS } from '@/constants/drums';
import { deleteSong, importSong, readSongs } from '@/features/backing/library';
import { playOrPause, seekSong } from '@/features/backing/playback';
import { exportWav } from '@/features/export/export-wav';
import { playJiuchi } from '@/features/jiuchi/playback';
import { loopEdited, trackEdited, trackUndone } from '@/features/loop/draft-slice';
import { playLoop } from '@/features/loop/playback';
import { recordTake } from '@/features/loop/recording';
import { loopScore } from '@/features/loop/scores';
import { enterMode, stopPlayback } from '@/features/playback/controller';
import { MODES, selectIsTaking } from '@/features/playback/slice';
import { openInDraft, saveDraft } from '@/features/projects/actions';
import { projects } from '@/features/projects/collection';
import { settingsChanged } from '@/features/settings/slice';

import { everyWrite, nothing } from '../fakes/storage';
import { fixture } from '../support/fixtures';

const FILES = [fixture('mp3-vbr.mp3'), fixture('m4a-dash.m4a'), fixture('vorbis.ogg'), null];

const pick = (options, number) => options[number % options.length];

/** A control on a mode's card. It goes to that mode first, and is locked during a take. */
function control(mode, makeAction) {
  const act = (app, number) => {
    if (app.state().playback.mode !== mode) app.dispatch(enterMode(mode));
    const action = selectIsTaking(app.state()) ? undefined : makeAction(app, number);
    if (action) app.dispatch(action);
  };
  return Object.assign(act, { mode });
}

const onProject = (makeAction) =>
  control('loop', (app, number) => {
    app.dispatch(projects.read());
    const project = pick(app.state().projects.items, number);
    return project && makeAction(project);
  });

const onSong = (makeAction) =>
  control('backing', (app, number) => {
    app.dispatch(readSongs());
    const song = pick(app.state().songs.items, number);
    return song && makeAction(song);
  });

/** What a user or their phone can do. Each takes the app, and a number that picks the details. */
export const ACTIONS = {
  changeMode: (app, number) => app.dispatch(enterMode(pick(MODES, number))),
  stop: (app) => app.dispatch(stopPlayback()),
  strike: (app, number) => app.drumKit.strike(pick([['don'], ['ka'], ['don', 'ka']], number)),

  playJiuchi: control('jiuchi', playJiuchi),
  changeTempo: control('jiuchi', (_, number) => settingsChanged({ tempo: 140 + number })),

  playLoop: control('loop', playLoop),
  record: control('loop', (_, number) => recordTake(pick(DRUMS, number))),
  undo: control('loop', (_, number) => trackUndone(pick(DRUMS, number))),
  mute: control('loop', (_, number) =>
    trackEdited({ drum: pick(DRUMS, number), muted: number % 2 === 0 }),
  ),
  changeLoopTempo: control('loop', (_, number) => loopEdited({ tempo: 140 + number })),
  save: control('loop', (_, number) => saveDraft(pick(['A', 'B'], number))),
  open: onProject(openInDraft),
  deleteProject: onProject(({ id }) => projects.remove(id)),
  export: control('loop', (app) =>
    exportWav(
      { passages: [{ score: loopScore(app.state().draft.loop), times: 1 }], fileName: 'A.wav' },
      () => {},
    ),
  ),

  importSong: control('backing', (app, number) => {
    app.picker.choice = pick(FILES, number);
    return importSong();
  }),
  playOrPauseSong: onSong(playOrPause),
  seekSong: control('backing', (_, number) => seekSong(number * 1200)),
  deleteSong: onSong(deleteSong),

  visitAnotherApp({ system }) {
    system.leaveApp();
    system.returnToApp();
  },
  call: ({ audio }, number) =>
    audio.isInCall ? audio.endCall() : number < 50 && audio.beginCall(),
  fillOrFreeDisk({ cache, documents, storage }, number) {
    cache.isFull = documents.isFull = number < 30;
    storage.refuses = number < 30 ? everyWrite : nothing;
  },
};
