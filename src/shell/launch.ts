import type { i18n } from 'i18next';

import { wireBacking } from '@/features/backing/playback';
import { sweepStrayCopies } from '@/features/backing/sweep';
import { wireDrum } from '@/features/drum/wiring';
import { EXPORT_FOLDER } from '@/features/export/export-wav';
import { wireJiuchi } from '@/features/jiuchi/playback';
import { keepDraft } from '@/features/loop/draft-storage';
import { wireLoop } from '@/features/loop/playback';
import { wireNotices } from '@/features/notices/wiring';
import { wirePlayback } from '@/features/playback/wiring';
import { addExamplesOnce } from '@/features/projects/first-launch';
import { wireProjects } from '@/features/projects/wiring';
import { wireLanguage } from '@/features/settings/language';
import { keepSettings } from '@/features/settings/storage';
import { wireAutoHide } from '@/features/stage/auto-hide';
import { wireVideo } from '@/features/video/wiring';
import { MIX_FOLDER } from '@/lib/audio/scheduler';
import { oneAtATime } from '@/lib/cancellation';
import { createRecords } from '@/lib/storage/records';
import { createTranslator } from '@/locales';
import type { Services } from '@/services';
import { type AppStore, buildStore, type Wiring } from '@/store';

export type RunningApp = {
  services: Services;
  store: AppStore;
  translator: i18n;
  /** Resolves once what the user stored has been read. */
  ready: Promise<void>;
};

/** Removes the files that the last run left behind. What fails is tried again next time. */
function sweep(wiring: Wiring): void {
  wiring.cache.removeFolder(MIX_FOLDER);
  wiring.cache.removeFolder(EXPORT_FOLDER);
  sweepStrayCopies(wiring).catch(() => undefined);
}

async function wireFeatures(wiring: Wiring): Promise<void> {
  wireNotices(wiring);
  wirePlayback(wiring);
  await keepSettings(wiring);
  wireLanguage(wiring);
  wireDrum(wiring);
  wireJiuchi(wiring);
  wireBacking(wiring);
  wireVideo(wiring);
  wireLoop(wiring);
  wireProjects(wiring);
  wireAutoHide(wiring);
  await Promise.all([keepDraft(wiring), addExamplesOnce(wiring)]);
}

/** Starts everything but the screens. */
export function launch(services: Services): RunningApp {
  const translator = createTranslator();
  const { store, wiring } = buildStore({
    ...services,
    accompaniment: oneAtATime(),
    records: createRecords(services.storage),
    translator,
  });
  sweep(wiring);
  return { services, store, translator, ready: wireFeatures(wiring) };
}
