/** Builders for Zigbee2MQTT's `exposes`. */

export const ACCESS = { report: 1, set: 2, reportAndSet: 3, get: 4, reportAndGet: 5, all: 7 };
export const ON_OFF = { value_on: 'ON', value_off: 'OFF' };

export interface Expose {
  type: string;
  property?: string;
  access?: number;
  features?: Expose[];
  [attribute: string]: unknown;
}

export function createBinary(name: string, attributes: Partial<Expose> = {}): Expose {
  const values = { value_on: true, value_off: false };
  return { type: 'binary', name, property: name, access: ACCESS.report, ...values, ...attributes };
}

export function createNumeric(name: string, attributes: Partial<Expose> = {}): Expose {
  return { type: 'numeric', name, property: name, access: ACCESS.reportAndGet, ...attributes };
}

export function createEnum(name: string, values: string[], access = ACCESS.all): Expose {
  return { type: 'enum', name, property: name, access, values };
}

export function createState(attributes: Partial<Expose> = {}): Expose {
  return createBinary('state', { access: ACCESS.all, ...ON_OFF, ...attributes });
}

export function createSwitch(attributes: Partial<Expose> = {}): Expose {
  return { type: 'switch', features: [createState(attributes)] };
}

export function formatOnOff(isOn: boolean | undefined): string {
  return isOn ? 'ON' : 'OFF';
}

export function parseOnOff(value: unknown): boolean | undefined {
  return value === 'ON' || value === 'OFF' ? value === 'ON' : undefined;
}

export function parseNumber(value: unknown): number | undefined {
  return typeof value === 'number' ? value : undefined;
}
