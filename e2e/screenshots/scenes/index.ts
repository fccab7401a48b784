import type { Scenes } from '../scene';
import { ACCOUNT_SCENES } from './account';
import { ALARM_SCENES } from './alarms';
import { AUTOMATION_SCENES } from './automations';
import { DEVICE_SCENES } from './devices';
import { ENERGY_SCENES } from './energy';
import { PEOPLE_SCENES } from './people';
import { SAFETY_SCENES } from './safety';

export const SCENES: Scenes = {
  ...SAFETY_SCENES,
  ...ALARM_SCENES,
  ...ENERGY_SCENES,
  ...DEVICE_SCENES,
  ...AUTOMATION_SCENES,
  ...PEOPLE_SCENES,
  ...ACCOUNT_SCENES,
};
