// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const AIR_QUALITY_THRESHOLDS = {
  "co2": {
    "moderate": 1000,
    "poor": 1500
  },
  "humidity": {
    "moderate": 65,
    "poor": 80
  }
} as const;

export const COMMANDS_BY_DEVICE_TYPE = {
  "valve": [
    "openValve",
    "closeValve"
  ],
  "leakSensor": [],
  "smoke": [],
  "lock": [
    "lockDoor",
    "unlockDoor"
  ],
  "motion": [],
  "light": [
    "setPowerState",
    "setLevel"
  ],
  "thermostat": [
    "setSetpoint"
  ],
  "floorHeat": [
    "setSetpoint"
  ],
  "waterHeater": [
    "setPowerState"
  ],
  "evCharger": [
    "setPowerState",
    "setChargeCurrent"
  ],
  "ventilation": [
    "setLevel",
    "setAutoMode"
  ],
  "meterReader": [],
  "airSensor": [],
  "ioModule": []
} as const;

export const COMMANDS_FORBIDDEN_IN_AUTOMATIONS = [
  "unlockDoor",
  "openValve"
] as const;

export const COMMAND_NAMES = [
  "openValve",
  "closeValve",
  "lockDoor",
  "unlockDoor",
  "setPowerState",
  "setLevel",
  "setSetpoint",
  "setChargeCurrent",
  "setAutoMode"
] as const;

export const DEFAULT_LOAD_KW = {
  "thermostat": 1,
  "floorHeat": 1.5,
  "waterHeater": 2,
  "evCharger": 7.4
} as const;

export const DEVICE_TYPES = [
  "valve",
  "leakSensor",
  "smoke",
  "lock",
  "motion",
  "light",
  "thermostat",
  "floorHeat",
  "waterHeater",
  "evCharger",
  "ventilation",
  "meterReader",
  "airSensor",
  "ioModule"
] as const;

export const DURATIONS_MS = {
  "commandTimeout": 30000,
  "maxCommandTransit": 5000,
  "pairingWindow": 60000,
  "leakOverride": 3600000,
  "smokeSilence": 600000,
  "detectorTestWindow": 120000,
  "escalationDelay": 60000,
  "contactInterval": 30000,
  "buildingAlarm": 900000,
  "reclaimWindow": 600000
} as const;

export const FROST_THRESHOLD_C = 4 as const;

export const HEATING_SETBACK_C = 3 as const;

export const LANGUAGES = [
  "en",
  "nb"
] as const;

export const LIMITS = {
  "nameLength": 80,
  "addressLength": 200,
  "noteLength": 1000,
  "devicesPerHome": 200,
  "roomsPerHome": 50,
  "membersPerHome": 20,
  "contactsPerHome": 5,
  "automationsPerHome": 100,
  "actionsPerAutomation": 50,
  "unitsPerAssociation": 1000,
  "managersPerAssociation": 20,
  "hubEventsPerBatch": 100
} as const;

export const LOAD_DEVICE_TYPES = [
  "thermostat",
  "floorHeat",
  "waterHeater",
  "evCharger"
] as const;

export const LOW_BATTERY_PERCENT = 15 as const;

export const PRICE_AREAS = [
  "NO1",
  "NO2",
  "NO3",
  "NO4",
  "NO5"
] as const;

export const RANGES = {
  "lightLevel": {
    "min": 0,
    "max": 100
  },
  "ventilationLevel": {
    "min": 0,
    "max": 4
  },
  "setpoint": {
    "min": 5,
    "max": 30
  },
  "chargeCurrent": {
    "min": 6,
    "max": 32
  },
  "relockMinutes": {
    "min": 2,
    "max": 30
  },
  "co2Threshold": {
    "min": 400,
    "max": 5000
  },
  "priceThreshold": {
    "min": -10,
    "max": 50
  },
  "sunsetOffsetMinutes": {
    "min": -180,
    "max": 180
  },
  "hoursNeeded": {
    "min": 1,
    "max": 24
  },
  "loadKw": {
    "min": 0.1,
    "max": 50
  },
  "maxKw": {
    "min": 1,
    "max": 100
  },
  "tariffRate": {
    "min": 0,
    "max": 20
  },
  "percent": {
    "min": 0,
    "max": 100
  },
  "hourOfDay": {
    "min": 0,
    "max": 23
  },
  "isoWeekday": {
    "min": 1,
    "max": 7
  },
  "latitude": {
    "min": -90,
    "max": 90
  },
  "longitude": {
    "min": -180,
    "max": 180
  }
} as const;

export const SAFETY_DEVICE_TYPES = [
  "valve",
  "leakSensor",
  "smoke"
] as const;
