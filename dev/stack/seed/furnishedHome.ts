import type { DeviceDefinition } from './installation';

export const FURNISHED_HOME_DEVICES: DeviceDefinition[] = [
  { room: 'Hallway', model: 'lock', name: 'Front door' },
  { room: 'Hallway', model: 'motion', name: 'Hallway motion' },
  { room: 'Hallway', model: 'dimmer', name: 'Hallway light' },
  { room: 'Hallway', model: 'smokeWarning', name: 'Hallway detector' },
  { room: 'Living room', model: 'dimmer', name: 'Ceiling light' },
  { room: 'Living room', model: 'thermostat', name: 'Panel heater' },
  { room: 'Living room', model: 'airSensor', name: 'Living room air' },
  { room: 'Kitchen', model: 'leakSensorWithSiren', name: 'Under the sink' },
  { room: 'Kitchen', model: 'lightSwitch', name: 'Worktop light', type: 'light' },
  { room: 'Bedroom', model: 'smokeBuzzer', name: 'Bedroom detector' },
  { room: 'Bedroom', model: 'airSensor', name: 'Bedroom air' },
  { room: 'Bathroom', model: 'leakSensor', name: 'Washing machine' },
  { room: 'Bathroom', model: 'floorHeat', name: 'Floor heating', type: 'floorHeat' },
  { room: 'Utility room', model: 'valve', name: 'Main valve' },
  { room: 'Utility room', model: 'waterHeater', name: 'Water heater' },
  { room: 'Utility room', model: 'ventilation', name: 'Ventilation' },
  { room: 'Utility room', model: 'ioModule', name: 'Building system module' },
  { room: 'Garage', model: 'evCharger', name: 'Car charger' },
];

export const METER_READER: DeviceDefinition = {
  room: 'Utility room',
  model: 'meterReader',
  name: 'Electricity meter',
};

export const EMERGENCY_CONTACTS = [
  { name: 'Kari Berg', phone: '945 67 890' },
  { name: 'Per Nilsen', phone: '456 78 901' },
];
