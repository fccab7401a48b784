import type { Translations } from '../en';

export const protection: Translations['protection'] = {};
