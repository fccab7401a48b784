import type { Translations } from '../en';

export const automations: Translations['automations'] = {};
