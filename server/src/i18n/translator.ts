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
export function formatDateTime(t: Translator, instant: Date, timeZone: string): string {
  return t('dateTime', {
    instant,
    formatParams: { instant: { timeZone, locale: t('locale') } },
  });
}

/** For example `Under the sink (Kitchen)`. */
export function formatSource(label: {
  deviceName: string | null;
  roomName: string | null;
}): string {
  return [label.deviceName, label.roomName && `(${label.roomName})`].filter(Boolean).join(' ');
}
