import type { Translations } from '../en';

export const buildingLink: Translations['buildingLink'] = {};
