import { createInstance, type i18n } from 'i18next';

import { en } from './en';
import { ja } from './ja';

export type Language = 'en' | 'ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createTranslator(): i18n {
  const translator = createInstance();
  void translator.init({
    lng: 'en',
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    // The strings go into native text, never into HTML.
    interpolation: { escapeValue: false },
  });
  return translator;
}

/** The first of the user's languages that the app speaks. */
export function bestLanguage(preferred: string[]): Language {
  return preferred.find((code) => code === 'ja' || code === 'en') ?? 'en';
}
