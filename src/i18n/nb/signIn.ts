import type { Translations } from '../en';

export const signIn: Translations['signIn'] = {};
