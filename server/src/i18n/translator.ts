import { createInstance, type TFunction } from 'i18next';
import type { Language } from '../contract/primitives.js';
import { en } from './en.js';
import { nb } from './nb.js';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
await i18n.init({
  resources: { en: { translation: en }, nb: { translation: nb } },
  fallbackLng: 'en',
  // Every message is plain text.
  interpolation: { escapeValue: false },
});

export type Translator = TFunction;

export function getTranslator(language: Language): Translator {
  return i18n.getFixedT(language);
}

/** For example `11 January at 14:05` or `11. januar kl. 14:05`. */
export function formatDateTime(t: Translator, instant: Date | string, timeZone: string): string {
  return t('dateTime', {
    instant: new Date(instant),
    formatParams: { instant: { timeZone, locale: t('locale') } },
  });
}
