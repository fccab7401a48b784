import type { Translations } from '../en';

export const energy: Translations['energy'] = {};
