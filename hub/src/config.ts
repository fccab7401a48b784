export interface Config {
  serverUrl: string;
  hubSerial: string;
  hubSecret: string;
  mqttUrl: string;
  mqttBaseTopic: string;
  dataDirectory: string;
  ocppHost: string | undefined;
  ocppPort: number;
}

const REQUIRED_SETTINGS = ['SERVER_URL', 'HUB_SERIAL', 'HUB_SECRET', 'MQTT_URL', 'DATA_DIRECTORY'];
const DEFAULT_MQTT_BASE_TOPIC = 'zigbee2mqtt';
const DEFAULT_OCPP_PORT = '9000';
const MAX_PORT = 65_535;

/** Throws one error that names every missing or invalid setting. */
export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const readSetting = (name: string) => environment[name]?.trim() ?? '';
  const ocppPort = readSetting('OCPP_PORT') || DEFAULT_OCPP_PORT;
  const config = {
    serverUrl: trimTrailingSlashes(readSetting('SERVER_URL')),
    hubSerial: readSetting('HUB_SERIAL'),
    hubSecret: readSetting('HUB_SECRET'),
    mqttUrl: readSetting('MQTT_URL'),
    mqttBaseTopic: trimTrailingSlashes(readSetting('MQTT_BASE_TOPIC')) || DEFAULT_MQTT_BASE_TOPIC,
    dataDirectory: readSetting('DATA_DIRECTORY'),
    ocppHost: readSetting('OCPP_HOST') || undefined,
    ocppPort: Number(ocppPort),
  };
  const errors = [
    ...REQUIRED_SETTINGS.filter((name) => !readSetting(name)).map((name) => `${name} is required`),
    ...validateUrl('SERVER_URL', config.serverUrl, ['https', 'http']),
    ...validateUrl('MQTT_URL', config.mqttUrl, ['mqtt', 'mqtts', 'ws', 'wss']),
    ...validateBaseTopic(config.mqttBaseTopic),
    ...validateOcppPort(ocppPort),
  ];
  if (errors.length > 0) throw new Error(`Invalid configuration: ${errors.join('; ')}`);
  return config;
}

function trimTrailingSlashes(value: string): string {
  return value.replace(/\/+$/, '');
}

/** The error omits the value, since a URL can contain a password. */
function validateUrl(name: string, url: string, schemes: string[]): string[] {
  const prefixes = schemes.map((scheme) => `${scheme}://`);
  const hasScheme = prefixes.some((prefix) => url.toLowerCase().startsWith(prefix));
  if (url === '' || (hasScheme && URL.canParse(url))) return [];
  return [`${name} must be a URL that starts with ${prefixes.join(' or ')}`];
}

function validateBaseTopic(topic: string): string[] {
  return /[#+]/.test(topic) ? [`MQTT_BASE_TOPIC must not contain # or +, received ${topic}`] : [];
}

function validateOcppPort(port: string): string[] {
  if (/^\d+$/.test(port) && Number(port) <= MAX_PORT) return [];
  return [`OCPP_PORT must be an integer between 0 and ${MAX_PORT}, received ${port}`];
}
