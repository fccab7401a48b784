import { getCalendars } from 'expo-localization';
import { createContext, useContext, useMemo } from 'react';
import type { Language } from '@/api/schema';
import { useLanguage } from '@/i18n';
import { createDateFormatters } from './dateFormatters';
import { createNumberFormatters } from './numberFormatters';

export const PHONE_TIMEZONE = getCalendars()[0].timeZone ?? 'Europe/Oslo';

/** The open home's timezone; outside a home, the phone's. */
export const TimezoneContext = createContext(PHONE_TIMEZONE);

export function createFormatters(language: Language, timezone: string) {
  return { ...createDateFormatters(language, timezone), ...createNumberFormatters(language) };
}

export type Formatters = ReturnType<typeof createFormatters>;

export function useFormatters(): Formatters {
  const language = useLanguage();
  const timezone = useContext(TimezoneContext);
  return useMemo(() => createFormatters(language, timezone), [language, timezone]);
}
