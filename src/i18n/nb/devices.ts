import type { Translations } from '../en';

export const devices: Translations['devices'] = {};
