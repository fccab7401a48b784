import type { Translations } from '../en';

export const history: Translations['history'] = {};
