import type { Translations } from '../en';

export const household: Translations['household'] = {};
