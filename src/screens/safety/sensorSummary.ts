import type { Device, HomeSnapshot } from '@/api/schema';
import { i18n } from '@/i18n';
import type { Tone } from '@/theme/colors';
import { formatNameList } from '@/utils/nameList';
import { isDetectingHazard, isDeviceNetworkReachable, isStateUnknown } from './safetyStatus';

export type SensorType = 'leakSensor' | 'smoke';

const ALARM_TYPES = { leakSensor: 'leak', smoke: 'smoke' } as const;

interface SensorSummary {
  title: string;
  subtitle: string;
  tone: Tone;
}

function describeClearSensors(type: SensorType, sensors: Device[]): string {
  const areLinked =
    type === 'smoke' &&
    sensors.length > 1 &&
    sensors.every(({ capabilities }) => capabilities.hasSiren);
  return areLinked
    ? i18n.t('safety.smoke.linkedCount', { detectorCount: sensors.length })
    : i18n.t(`safety.${type}.clearCount`, { count: sensors.length });
}

/** The combined state of the home's sensors of `type`. It is clear only if each one reports clear. */
export function summarizeSensors(type: SensorType, snapshot: HomeSnapshot): SensorSummary {
  const sensors = snapshot.devices.filter((device) => device.type === type);
  const isReporting = (sensor: Device) => isDeviceNetworkReachable(snapshot) && sensor.online;
  const listNames = (predicate: (sensor: Device) => boolean | null) =>
    formatNameList(sensors.filter(predicate).map(({ name }) => name));
  const listDetectorNames = (flag: 'sounding' | 'test') =>
    listNames((sensor) => sensor.type === 'smoke' && isReporting(sensor) && sensor.state[flag]);

  const detectingNames = listNames(isDetectingHazard);
  if (detectingNames) {
    return { title: i18n.t(`safety.${type}.detected`), subtitle: detectingNames, tone: 'danger' };
  }
  const soundingNames = listDetectorNames('sounding');
  if (soundingNames) {
    return { title: i18n.t('safety.smoke.sounding'), subtitle: soundingNames, tone: 'warning' };
  }
  const unknownNames = listNames((sensor) => !isReporting(sensor) || isStateUnknown(sensor));
  const unknownText = isDeviceNetworkReachable(snapshot)
    ? unknownNames && i18n.t('safety.sensors.noStatus', { names: unknownNames })
    : i18n.t('safety.sensors.notReporting');
  if (snapshot.openAlarms.some((alarm) => alarm.type === ALARM_TYPES[type])) {
    const subtitle = unknownText || i18n.t('safety.sensors.awaitingResolution');
    return { title: i18n.t(`safety.${type}.unresolved`), subtitle, tone: 'warning' };
  }
  if (unknownText) {
    return { title: i18n.t(`safety.${type}.unknown`), subtitle: unknownText, tone: 'neutral' };
  }
  const testingNames = listDetectorNames('test');
  if (testingNames) {
    return { title: i18n.t('safety.smoke.testing'), subtitle: testingNames, tone: 'primary' };
  }
  return {
    title: i18n.t(`safety.${type}.clear`),
    subtitle: describeClearSensors(type, sensors),
    tone: 'primary',
  };
}
