import type { Translations } from '../en';

export const safety: Translations['safety'] = {};
