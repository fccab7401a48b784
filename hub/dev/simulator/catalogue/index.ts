import { ACCESS_MODELS } from './access.js';
import { COMFORT_MODELS } from './comfort.js';
import { ENERGY_MODELS } from './energy.js';
import { SMOKE_MODELS } from './smoke.js';
import { WATER_MODELS } from './water.js';

export const VENDOR = 'Simulert';

export const CATALOGUE = {
  ...WATER_MODELS,
  ...SMOKE_MODELS,
  ...ACCESS_MODELS,
  ...COMFORT_MODELS,
  ...ENERGY_MODELS,
};

export type ModelName = keyof typeof CATALOGUE;
