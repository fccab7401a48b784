import { useTranslation } from 'react-i18next';

import { useCanControl, type DeviceOfType } from '@/api/snapshot';
import { StatusBanner } from '@/components';
import { i18n } from '@/i18n';
import { formatNameList } from '@/utils/nameList';
import { useFormatters, type Formatters } from '@/utils/useFormatters';

import { getMean, type RoomClimate } from './roomClimate';

/** Most severe first. */
const PROBLEM_CONDITIONS = [
  'frostRisk',
  'poorAir',
  'veryHumid',
  'stuffy',
  'humid',
  'dry',
  'offline',
] as const;

interface Props {
  rooms: RoomClimate[];
  fans: DeviceOfType<'ventilation'>[];
}

function describeAir(rooms: RoomClimate[]): string {
  for (const problem of PROBLEM_CONDITIONS) {
    const names = rooms.filter(({ condition }) => condition === problem).map(({ name }) => name);
    if (names.length > 0)
      return i18n.t(`climate.banner.${problem}`, { names: formatNameList(names) });
  }
  const hasCo2 = rooms.some(({ co2 }) => co2 !== null);
  return i18n.t(hasCo2 ? 'climate.banner.fresh' : 'climate.banner.noCo2');
}

function describeVentilation(fans: Props['fans'], { formatTimestamp }: Formatters): string | null {
  const [fan] = fans;
  if (fans.length > 1 || !fan?.online || !fan.capabilities.hasLevels) return null;
  const { level, levelChangedAt } = fan.state;
  if (level === 0) return i18n.t('climate.banner.ventilationOff');
  if (level === null || !levelChangedAt) return null;
  return i18n.t('climate.banner.ventilation', { level, time: formatTimestamp(levelChangedAt) });
}

export function ClimateBanner({ rooms, fans }: Props) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isCurrent = useCanControl();
  const indoorRooms = rooms.filter(
    ({ isHeated, condition }) => isHeated && condition !== 'offline',
  );
  const meanTempC = getMean(indoorRooms.flatMap(({ tempC }) => tempC ?? []));
  const title =
    meanTempC === null
      ? t('climate.banner.title')
      : t('climate.banner.indoors', { temperature: formatters.formatTemperature(meanTempC) });

  if (!isCurrent)
    return (
      <StatusBanner
        tone="neutral"
        icon="leaf"
        title={title}
        lines={[t('climate.banner.outdated')]}
      />
    );
  const hasFrostRisk = rooms.some(({ condition }) => condition === 'frostRisk');
  return (
    <StatusBanner
      tone={hasFrostRisk ? 'warning' : 'primary'}
      icon={hasFrostRisk ? 'snow' : 'leaf'}
      title={title}
      lines={[describeAir(rooms), describeVentilation(fans, formatters)]}
    />
  );
}
