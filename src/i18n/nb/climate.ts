import type { Translations } from '../en';

export const climate: Translations['climate'] = {};
