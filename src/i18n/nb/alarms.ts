import type { Translations } from '../en';

export const alarms: Translations['alarms'] = {};
