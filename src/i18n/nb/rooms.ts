import type { Translations } from '../en';

export const rooms: Translations['rooms'] = {};
