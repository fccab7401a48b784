import type { Translations } from '../en';

export const association: Translations['association'] = {};
