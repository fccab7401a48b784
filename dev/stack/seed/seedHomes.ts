import { createAccount } from '../api/accounts';
import { readBody } from '../api/apiClient';
import type { HomeClient } from '../api/homeClient';
import type { Stack } from '../startStack';
import { EMERGENCY_CONTACTS, FURNISHED_HOME_DEVICES, METER_READER } from './furnishedHome';
import {
  installDevice,
  installHome,
  type DeviceDefinition,
  type Installation,
} from './installation';
import { CLIMATE_HISTORY_MS, seedHistory, seedPastPrices } from './seedHistory';
import { seedRules } from './seedRules';
import { PROFILES } from './testLogins';

/** `seedHomes` advances the clock. A stack that starts at this offset ends at the real time. */
export const SEED_CLOCK_OFFSET_MS = -CLIMATE_HISTORY_MS;

const BASIC_DEVICES: DeviceDefinition[] = [
  { room: 'Bathroom', model: 'valve', name: 'Main valve' },
  { room: 'Kitchen', model: 'leakSensor', name: 'Under the sink' },
  { room: 'Hallway', model: 'smokeWarning', name: 'Hallway detector' },
];

const NEIGHBOUR_UNITS = [
  { unitName: '3B', profile: PROFILES.neighbour },
  { unitName: '4A', profile: PROFILES.secondNeighbour },
];

async function seedFurnishedHome(stack: Stack): Promise<Installation> {
  const owner = await createAccount(stack, PROFILES.owner);
  const installation = await installHome(stack, owner, {
    name: 'Solbakken 4B',
    devices: FURNISHED_HOME_DEVICES,
  });
  const { home } = installation;
  await home.addMember(await createAccount(stack, PROFILES.member));
  for (const contact of EMERGENCY_CONTACTS) await home.addContact(contact);
  await seedHistory(stack, installation);
  await seedRules(home);
  return installation;
}

async function seedAssociation(stack: Stack, furnishedHome: HomeClient): Promise<void> {
  const manager = await createAccount(stack, PROFILES.manager);
  const body = { name: 'Solbakken borettslag' };
  const { joinCode } = await readBody(manager.api.POST('/associations', { body }));
  await furnishedHome.joinAssociation(joinCode, '4B');
  await Promise.all(
    NEIGHBOUR_UNITS.map(async ({ unitName, profile }) => {
      const admin = await createAccount(stack, profile);
      const name = `Solbakken ${unitName}`;
      const { home } = await installHome(stack, admin, { name, devices: BASIC_DEVICES });
      await home.joinAssociation(joinCode, unitName);
    }),
  );
}

/** Fills an empty stack through the server's public interfaces, and returns the furnished home. */
export async function seedHomes(stack: Stack): Promise<Installation> {
  const installation = await seedFurnishedHome(stack);
  await Promise.all([
    seedPastPrices(stack),
    seedAssociation(stack, installation.home),
    stack.hubs.provisionHub({ label: 'Spare hub', devices: BASIC_DEVICES }),
    stack.hubs.provisionHub({ label: 'Unplugged hub', isPluggedIn: false }),
  ]);
  // The meter goes last. Earlier, the hub would replace the history's last day with an estimate,
  // and estimate this hour from the power of loads that the rules have since paused.
  await installDevice(installation, METER_READER);
  // The sign-in codes sent so far are used up.
  stack.messages.clearMessages();
  return installation;
}
