import type { i18n } from 'i18next';

import { wireDrum } from '@/features/drum/wiring';
import { wireJiuchi } from '@/features/jiuchi/playback';
import { wireNotices } from '@/features/notices/wiring';
import { wirePlayback } from '@/features/playback/wiring';
import { wireLanguage } from '@/features/settings/language';
import { keepSettings } from '@/features/settings/storage';
import { wireAutoHide } from '@/features/stage/auto-hide';
import { oneAtATime } from '@/lib/cancellation';
import { createRecords } from '@/lib/storage/records';
import { createTranslator } from '@/locales';
import type { Services } from '@/services';
import { type AppStore, createStore, type Wiring } from '@/store';

export type RunningApp = {
  services: Services;
  store: AppStore;
  translator: i18n;
  /** Resolves once what the user stored has been read. */
  ready: Promise<void>;
};

async function wireFeatures(wiring: Wiring): Promise<void> {
  wireNotices(wiring);
  wirePlayback(wiring);
  await keepSettings(wiring);
  wireLanguage(wiring);
  wireDrum(wiring);
  wireJiuchi(wiring);
  wireAutoHide(wiring);
}

/** Starts everything but the screens. */
export function launch(services: Services): RunningApp {
  const translator = createTranslator();
  const { store, wiring } = createStore({
    ...services,
    accompaniment: oneAtATime(),
    records: createRecords(services.storage),
    translator,
  });
  return { services, store, translator, ready: wireFeatures(wiring) };
}
