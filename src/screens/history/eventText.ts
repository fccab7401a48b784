import { i18n } from '@/i18n';
import { joinDetails } from '@/utils/text';
import type { Formatters } from '@/utils/useFormatters';
import { describeCommand } from './commandText';
import type { DetailsOfCode, EventDescription, HistoryEvent } from './eventTypes';

/** The events whose text depends only on their code. */
const APPEARANCE_BY_CODE = {
  memberJoined: { icon: 'person-add' },
  memberLeft: { icon: 'person-remove' },
  memberRemoved: { icon: 'person-remove' },
  adminChanged: { icon: 'key' },
  associationJoined: { icon: 'business' },
  associationLeft: { icon: 'business' },
  lockJammed: { icon: 'lock-open', tone: 'danger' },
  relockFailed: { icon: 'lock-open', tone: 'danger' },
  detectorTested: { icon: 'flame' },
  goodNightStarted: { icon: 'moon' },
  deviceAdded: { icon: 'add' },
  deviceRemoved: { icon: 'trash' },
  hubReplaced: { icon: 'hardware-chip' },
  hubRemoved: { icon: 'hardware-chip', tone: 'warning' },
  buildingSmoke: { icon: 'business', tone: 'danger' },
  waterCheckRequested: { icon: 'water', tone: 'warning' },
} as const;

function describeValveTest(
  { outcome, travelTimeMs }: DetailsOfCode<'valveTestFinished'>,
  device: string,
  { formatNumber }: Formatters,
): EventDescription {
  const travelTime =
    travelTimeMs !== null &&
    i18n.t('devices.valve.test.travelTime', { seconds: formatNumber(travelTimeMs / 1000) });
  return {
    icon: 'pulse',
    tone: outcome === 'closeFailed' || outcome === 'openFailed' ? 'danger' : 'primary',
    title: i18n.t(`history.valveTests.${outcome}`),
    origin: joinDetails(device, travelTime),
  };
}

function describeAutomationRun({
  automationName,
  outcome,
}: DetailsOfCode<'automationRan'>): EventDescription {
  return {
    icon: 'git-branch',
    title: i18n.t('history.events.automationRan', { automationName }),
    origin: i18n.t('history.sources.automation'),
    badge: outcome === 'done' ? undefined : outcome,
  };
}

function describeDoorOperation(
  { isLocked }: DetailsOfCode<'doorOperated'>,
  device: string,
): EventDescription {
  return {
    icon: isLocked ? 'lock-closed' : 'lock-open',
    title: i18n.t(`history.commands.${isLocked ? 'lockDoor' : 'unlockDoor'}.done`, { device }),
    origin: i18n.t('history.atDoor'),
  };
}

function describeValveOperation(
  { position }: DetailsOfCode<'valveOperated'>,
  device: string,
): EventDescription {
  return {
    icon: 'water',
    title: i18n.t(`history.commands.${position === 'open' ? 'openValve' : 'closeValve'}.done`, {
      device,
    }),
    origin: i18n.t('history.byHand'),
  };
}

function describeLoadLimit(
  { action }: DetailsOfCode<'loadLimited'>,
  device: string,
): EventDescription {
  return {
    icon: 'speedometer',
    title: i18n.t(`history.limits.${action}`, { device }),
    origin: i18n.t('history.powerLimit'),
  };
}

function describeDeviceProblem(
  { problem, isPresent }: DetailsOfCode<'deviceProblemChanged'>,
  device: string,
): EventDescription {
  return {
    icon: 'construct',
    tone: isPresent ? 'warning' : 'primary',
    title: i18n.t(`history.problems.${problem}.${isPresent ? 'present' : 'cleared'}`, { device }),
  };
}

export function describeEvent(event: HistoryEvent, formatters: Formatters): EventDescription {
  const { details } = event;
  const device = event.deviceName ?? i18n.t('history.unnamedDevice');
  switch (details.code) {
    case 'command':
      return describeCommand(details, event, formatters);
    case 'valveTestFinished':
      return describeValveTest(details, device, formatters);
    case 'automationRan':
      return describeAutomationRun(details);
    case 'doorOperated':
      return describeDoorOperation(details, device);
    case 'valveOperated':
      return describeValveOperation(details, device);
    case 'loadLimited':
      return describeLoadLimit(details, device);
    case 'deviceProblemChanged':
      return describeDeviceProblem(details, device);
    case 'motionArmChanged':
      return {
        icon: 'walk',
        title: i18n.t(`history.events.${details.isArmed ? 'motionArmed' : 'motionDisarmed'}`),
      };
    case 'awayChanged':
      return {
        icon: 'airplane',
        title: i18n.t(`history.events.${details.isAway ? 'awayStarted' : 'awayEnded'}`),
      };
    default:
      // A newer server can send a code that this version has no text for.
      if (!(details.code in APPEARANCE_BY_CODE))
        return { icon: 'time', title: i18n.t('history.events.unknown') };
      return {
        ...APPEARANCE_BY_CODE[details.code],
        title: i18n.t(`history.events.${details.code}`, { ...details, device }),
      };
  }
}
