import { alarms } from './alarms';
import { association } from './association';
import { automations } from './automations';
import { buildingLink } from './buildingLink';
import { climate } from './climate';
import { common } from './common';
import { dashboard } from './dashboard';
import { devices } from './devices';
import { energy } from './energy';
import { errors } from './errors';
import { history } from './history';
import { homes } from './homes';
import { household } from './household';
import { pairing } from './pairing';
import { protection } from './protection';
import { rooms } from './rooms';
import { safety } from './safety';
import { settings } from './settings';
import { signIn } from './signIn';

export const nb = {
  alarms,
  association,
  automations,
  buildingLink,
  climate,
  common,
  dashboard,
  devices,
  energy,
  errors,
  history,
  homes,
  household,
  pairing,
  protection,
  rooms,
  safety,
  settings,
  signIn,
};
