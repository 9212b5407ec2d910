import { bestLanguage } from '@/locales';
import type { Wiring } from '@/store';

export function wireLanguage({ getState, watch, system, translator }: Wiring): void {
  function applyLanguage(): void {
    const choice = getState().settings.language;
    const language = choice === 'system' ? bestLanguage(system.languages()) : choice;
    if (language !== translator.language) void translator.changeLanguage(language);
  }

  applyLanguage();
  watch((state) => state.settings.language, applyLanguage);
  // Android changes its language without restarting the app.
  system.onPhaseChange(applyLanguage);
}
