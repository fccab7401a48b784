import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import type { Language } from '@/api/schema';
import { en } from './en';
import { nb } from './nb';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const NORWEGIAN_LANGUAGE_CODES = ['nb', 'nn', 'no'];

function resolveLanguage(languageCode: string | null): Language {
  return NORWEGIAN_LANGUAGE_CODES.includes(languageCode ?? '') ? 'nb' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, nb: { translation: nb } },
  lng: resolveLanguage(getLocales()[0].languageCode),
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.language);
}
