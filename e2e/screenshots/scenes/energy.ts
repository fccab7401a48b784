import { buildDayPrices, buildPlan, buildPlannedLoad } from '@test/energyFixtures';
import { buildProblem } from '@test/fixtures';
import { EMPTY_HOME, HUB_OFFLINE_HOME, LARGE_HOME, LONG_NAMES_HOME } from '../data/home';
import {
  createAccessScenes,
  createRequestScenes,
  EMPTY_LIST,
  type Scenes,
  type Step,
} from '../scene';

const ENERGY: Step[] = [{ openTab: 'energy' }];
const RULES: Step[] = ['settings.title', 'settings.menu.EnergyRules'];
const TARIFF: Step[] = ['settings.title', 'settings.menu.Tariff'];
const CLIMATE: Step[] = [{ openTab: 'climate' }];
const ROOM_CLIMATE: Step[] = [...CLIMATE, { pressText: 'Living room' }];

const NO_RULES = {
  listEnergyRules: EMPTY_LIST,
  getEnergyPlan: buildPlan({ loads: [], saving: null }),
};

export const ENERGY_SCENES: Scenes = {
  ...createAccessScenes('energy', { steps: ENERGY }),
  ...createRequestScenes(
    'energy',
    ['listPrices', 'getConsumption', 'getLivePower', 'getEnergyPlan', 'getPowerLimit'],
    { steps: ENERGY },
  ),
  'energy-partial-error': { steps: ENERGY, api: { listPrices: buildProblem('internalError') } },
  'energy-empty': { steps: ENERGY, snapshot: EMPTY_HOME, api: NO_RULES },
  'energy-hub-offline': { steps: ENERGY, snapshot: HUB_OFFLINE_HOME },
  'energy-yesterday': { steps: [...ENERGY, 'energy.consumption.day.previous'] },
  'energy-month': { steps: [...ENERGY, 'energy.consumption.month.label'] },
  'energy-prices-missing': {
    steps: ENERGY,
    api: {
      listPrices: buildDayPrices({ status: 'missing', items: [] }),
      getEnergyPlan: buildPlan({ loads: [buildPlannedLoad({ status: 'pricesMissing' })] }),
    },
  },

  ...createAccessScenes('rules', { steps: RULES }),
  ...createRequestScenes('rules', ['listEnergyRules', 'getEnergyPlan', 'getPowerLimit'], {
    steps: RULES,
  }),
  'rules-empty': { steps: RULES, api: NO_RULES },
  'rules-hub-offline': { steps: RULES, snapshot: HUB_OFFLINE_HOME },
  'rules-long-names': { steps: RULES, snapshot: LONG_NAMES_HOME },
  'rules-limit-sheet': { steps: [...RULES, 'energy.limit.atMost'] },
  'rules-priority-sheet': { steps: [...RULES, 'energy.order.title'] },
  'rules-new': { steps: [...RULES, 'energy.rules.add'] },
  'rules-editor': { steps: [...RULES, { pressText: 'Car charger' }] },
  ...createAccessScenes('tariff', { steps: TARIFF }),
  ...createRequestScenes('tariff', ['getTariff'], { steps: TARIFF }),

  climate: { steps: CLIMATE },
  'climate-offline': { steps: CLIMATE, isOffline: true },
  'climate-empty': { steps: CLIMATE, snapshot: EMPTY_HOME },
  'climate-hub-offline': { steps: CLIMATE, snapshot: HUB_OFFLINE_HOME },
  'climate-long-names': { steps: CLIMATE, snapshot: LONG_NAMES_HOME },
  'climate-200-devices': { steps: CLIMATE, snapshot: LARGE_HOME },
  'climate-room': { steps: ROOM_CLIMATE },
  'climate-room-empty': { steps: ROOM_CLIMATE, api: { listClimateSamples: EMPTY_LIST } },
  ...createRequestScenes('climate-room', ['listClimateSamples'], { steps: ROOM_CLIMATE }),
};
