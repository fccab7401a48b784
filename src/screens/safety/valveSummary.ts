import type { HomeStatus, ShutoffStatus } from '@/api/schema';
import type { DeviceOfType } from '@/api/snapshot';
import { i18n } from '@/i18n';
import type { Tone } from '@/theme/colors';
import type { Formatters } from '@/utils/useFormatters';

type Valve = DeviceOfType<'valve'>;

interface ValveContext {
  status: HomeStatus;
  /** Of the latest open leak alarm. */
  shutoffStatus: ShutoffStatus | undefined;
  isDeviceNetworkReachable: boolean;
  formatters: Formatters;
}

function describeCondition(
  { state, polarity, lastTest }: Valve,
  { status, shutoffStatus, formatters }: ValveContext,
): { detail: string; tone?: Tone } {
  if (status.leakOverrideUntil && state.position === 'open') {
    const time = formatters.formatTime(status.leakOverrideUntil);
    return { detail: i18n.t('safety.valve.closesAt', { time }), tone: 'warning' };
  }
  if (shutoffStatus && state.position === 'closed') {
    return { detail: i18n.t('safety.valve.closedByLeak') };
  }
  if (shutoffStatus === 'failed') {
    return { detail: i18n.t('safety.valve.closeFailed'), tone: 'danger' };
  }
  if (status.isValveTestRunning) return { detail: i18n.t('safety.valve.testing') };
  if (lastTest && lastTest.outcome !== 'passed')
    return { detail: i18n.t('safety.valve.testFailed'), tone: 'danger' };
  if (polarity === null) return { detail: i18n.t('safety.valve.unverified'), tone: 'warning' };
  if (!lastTest) return { detail: i18n.t('safety.valve.untested') };
  return { detail: i18n.t('safety.valve.tested', { day: formatters.formatDay(lastTest.at) }) };
}

/** The position of an unreachable valve is unknown, whatever it last reported. */
export function describeValve(valve: Valve, context: ValveContext) {
  const { position } = valve.state;
  if (position && valve.online && context.isDeviceNetworkReachable) {
    return { position, ...describeCondition(valve, context) };
  }
  const detail =
    position === 'open' || position === 'closed'
      ? i18n.t(`safety.valve.lastKnown.${position}`)
      : i18n.t('safety.valve.unreported');
  return { position: 'unknown', detail, tone: 'neutral' } as const;
}
