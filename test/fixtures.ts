import type {
  Alarm,
  Device,
  DeviceType,
  Home,
  HomeSnapshot,
  HomeStatus,
  HomeSummary,
  Hub,
  Invitation,
  Member,
  Problem,
  ProblemCode,
  Room,
  User,
} from '@/api/schema';
import type { DeviceOfType } from '@/api/snapshot';

/** Tuesday 19:30 in Oslo. Rendered screens take it as the current time. */
export const NOW = '2027-01-12T18:30:00.000Z';
export const HOME_ID = 'home-1';
export const USER_ID = 'user-1';

let idCount = 0;

export function createId(prefix: string): string {
  idCount += 1;
  return `${prefix}-${1000 + idCount}`;
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'ingrid@example.com',
    displayName: 'Ingrid Berg',
    phone: '+4791234567',
    language: 'en',
    preferences: {
      email: true,
      sms: true,
      motion: true,
      offline: true,
      lowBattery: true,
      frost: true,
    },
    createdAt: NOW,
    ...overrides,
  };
}

export function buildHome(overrides: Partial<Home> = {}): Home {
  return {
    id: HOME_ID,
    name: 'Solbakken 4B',
    address: 'Solbakken 4B, 0587 Oslo',
    timezone: 'Europe/Oslo',
    priceArea: 'NO1',
    coordinates: null,
    associationId: null,
    ownerId: USER_ID,
    ...overrides,
  };
}

export function buildHub(overrides: Partial<Hub> = {}): Hub {
  return {
    serial: 'VRD-7K3M-9QXT-2HFA',
    homeId: HOME_ID,
    online: true,
    lastSeen: NOW,
    firmware: '1.0.0',
    ...overrides,
  };
}

export function buildHomeSummary(overrides: Partial<HomeSummary> = {}): HomeSummary {
  return { ...buildHome(), role: 'admin', hub: buildHub(), openAlarmTypes: [], ...overrides };
}

export function buildHomeStatus(overrides: Partial<HomeStatus> = {}): HomeStatus {
  return {
    isDeviceNetworkOnline: true,
    isMotionArmed: false,
    motionSuspendedUntil: null,
    awaySince: null,
    leakOverrideUntil: null,
    isValveTestRunning: false,
    ...overrides,
  };
}

export function buildRoom(overrides: Partial<Room> = {}): Room {
  return {
    id: createId('room'),
    homeId: HOME_ID,
    name: 'Kitchen',
    isFrostWarningEnabled: true,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: createId('member'),
    homeId: HOME_ID,
    userId: createId('user'),
    email: 'ola@example.com',
    displayName: 'Ola Berg',
    role: 'member',
    status: 'active',
    invitedAt: NOW,
    ...overrides,
  };
}

export function buildInvitation(): Invitation {
  return {
    id: createId('invitation'),
    homeId: createId('home'),
    homeName: 'Storgata 5',
    invitedByName: 'Kari',
    invitedAt: NOW,
  };
}

const DEVICE_DEFAULTS: {
  [Type in DeviceType]: {
    name: string;
    state: DeviceOfType<Type>['state'];
    capabilities?: Partial<Device['capabilities']>;
  };
} = {
  valve: { name: 'Main valve', state: { position: 'open' } },
  leakSensor: { name: 'Under the sink', state: { wet: false } },
  smoke: {
    name: 'Smoke detector',
    state: { smoke: false, test: false, sounding: false },
    capabilities: { hasSiren: true },
  },
  lock: { name: 'Front door', state: { locked: true, jammed: false, relockAt: null } },
  motion: { name: 'Motion sensor', state: { motion: false } },
  light: {
    name: 'Ceiling light',
    state: { on: true, level: 60 },
    capabilities: { hasLevels: true },
  },
  thermostat: {
    name: 'Heater',
    state: { setpoint: 21.5, current: 21, heating: true, powerW: 800 },
    capabilities: { setpointRange: { min: 5, max: 30 } },
  },
  floorHeat: {
    name: 'Floor heating',
    state: { setpoint: 24, current: 22.8, heating: true, powerW: 640 },
    capabilities: { setpointRange: { min: 5, max: 30 } },
  },
  waterHeater: { name: 'Hot water', state: { on: true, powerW: 2000 } },
  evCharger: {
    name: 'Car charger',
    state: { on: true, pluggedIn: true, charging: true, currentA: 16, powerW: 3700 },
    capabilities: { chargeCurrentRange: { min: 6, max: 32 } },
  },
  ventilation: {
    name: 'Ventilation',
    state: { level: 2, auto: true, levelChangedAt: null },
    capabilities: { hasLevels: true },
  },
  meterReader: { name: 'Meter reader', state: { powerW: 2400, totalKwh: 48_210 } },
  airSensor: { name: 'Air sensor', state: { co2: 640, humidity: 38, tempC: 21.5 } },
  ioModule: {
    name: 'IO module',
    state: {
      valveCmd: false,
      silenceCmd: false,
      statusRead: false,
      openInput: false,
      closeInput: false,
      silenceInput: false,
      leakOutput: false,
      valveClosedOutput: false,
    },
  },
};

type DeviceOverrides<Type extends DeviceType> = Partial<
  Omit<Device, 'type' | 'state' | 'capabilities'>
> & {
  state?: Partial<DeviceOfType<Type>['state']>;
  capabilities?: Partial<Device['capabilities']>;
};

/** A healthy device. `state` and `capabilities` are merged with the defaults of `type`. */
export function buildDevice<Type extends DeviceType>(
  type: Type,
  overrides: DeviceOverrides<Type> = {},
) {
  const defaults = DEVICE_DEFAULTS[type];
  const device: Omit<Device, 'state'> & { state: object } = {
    id: createId(type),
    homeId: HOME_ID,
    roomId: null,
    externalId: createId('external'),
    type,
    name: defaults.name,
    vendor: 'Acme',
    model: 'A1',
    polarity: type === 'valve' ? 'normal' : null,
    lastTest: null,
    online: true,
    lastSeen: NOW,
    battery: null,
    isBatteryLow: null,
    isTampered: null,
    hasFault: null,
    roomTempC: null,
    ...overrides,
    capabilities: {
      hasSiren: false,
      hasLevels: false,
      setpointRange: null,
      chargeCurrentRange: null,
      ...defaults.capabilities,
      ...overrides.capabilities,
    },
    state: { ...defaults.state, ...overrides.state },
  };
  return device as DeviceOfType<Type>;
}

/** An active leak alarm. */
export function buildAlarm(overrides: Partial<Alarm> = {}): Alarm {
  return {
    id: createId('alarm'),
    homeId: HOME_ID,
    deviceId: createId('leakSensor'),
    deviceName: 'Under the sink',
    roomName: 'Kitchen',
    type: 'leak',
    state: 'active',
    raisedAt: NOW,
    triggerId: createId('trigger'),
    triggeredAt: NOW,
    clearedAt: null,
    silencedAt: null,
    ackBy: null,
    ackByName: null,
    acknowledgedAt: null,
    resolvedAt: null,
    resolvedByName: null,
    note: null,
    forwarded: false,
    offlineCause: null,
    shutoff: null,
    escalatesAt: null,
    ...overrides,
  };
}

/** An empty home with an online hub, as its admin sees it. */
export function buildSnapshot(overrides: Partial<HomeSnapshot> = {}): HomeSnapshot {
  return {
    home: buildHome(),
    role: 'admin',
    hub: buildHub(),
    status: buildHomeStatus(),
    rooms: [],
    devices: [],
    openAlarms: [],
    buildingAlarm: null,
    waterCheckRequestedAt: null,
    serverTime: NOW,
    ...overrides,
  };
}

const PROBLEM_STATUSES: Partial<Record<ProblemCode, number>> = {
  validationFailed: 400,
  unauthenticated: 401,
  notFound: 404,
  internalError: 500,
};

export function buildProblem(code: ProblemCode, overrides: Partial<Problem> = {}): Problem {
  return {
    type: 'about:blank',
    title: code,
    detail: code,
    status: PROBLEM_STATUSES[code] ?? 409,
    code,
    ...overrides,
  };
}

export function buildValidationProblem(
  ...errors: Omit<NonNullable<Problem['errors']>[number], 'message'>[]
): Problem {
  return buildProblem('validationFailed', {
    errors: errors.map((error) => ({ ...error, message: error.code })),
  });
}
