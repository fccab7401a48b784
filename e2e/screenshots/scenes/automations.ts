import type { Trigger } from '@/api/schema';
import { AUTOMATION } from '../data/apiHandlers';
import { LONG_NAME, LONG_NAMES_HOME } from '../data/home';
import {
  createAccessScenes,
  createRequestScenes,
  EMPTY_LIST,
  type Scenes,
  type Step,
} from '../scene';

const LIST: Step[] = ['safety.shortcuts.automations'];
const EDITOR: Step[] = [...LIST, { pressText: AUTOMATION.name }];
const NEW: Step[] = [...LIST, 'automations.new'];
const TRIGGER_SHEET: Step[] = [...NEW, 'automations.chooseTrigger'];
const TRIGGER_KINDS: Trigger['kind'][] = ['time', 'sunset', 'motion', 'priceBelow', 'co2Above'];

export const AUTOMATION_SCENES: Scenes = {
  ...createAccessScenes('automations', { steps: LIST }),
  ...createRequestScenes('automations', ['listAutomations'], { steps: LIST }),
  'automations-empty': { steps: LIST, api: { listAutomations: EMPTY_LIST } },
  'automations-long-names': {
    steps: LIST,
    snapshot: LONG_NAMES_HOME,
    api: {
      listAutomations: { items: [{ ...AUTOMATION, name: LONG_NAME, lastOutcome: 'partial' }] },
    },
  },

  ...createAccessScenes('automation', { steps: EDITOR }),
  'automation-invalid': { steps: [...NEW, 'common.save'] },
  'automation-trigger-sheet': { steps: TRIGGER_SHEET },
  ...Object.fromEntries(
    TRIGGER_KINDS.map((kind) => [
      `automation-${kind}`,
      { steps: [...TRIGGER_SHEET, `automations.triggers.${kind}.title` as const] },
    ]),
  ),
  'automation-device-sheet': { steps: [...NEW, 'automations.addAction'] },
  'automation-action-sheet': {
    steps: [...NEW, 'automations.addAction', { pressText: 'Car charger' }],
  },
  'automation-discard-dialog': {
    steps: [...NEW, { fillField: 'automations.fields.name', text: 'Morning' }, 'common.back'],
  },
};
