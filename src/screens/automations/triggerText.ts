import type { TriggerInput } from '@/api/schema';
import { i18n } from '@/i18n';
import { capitalizeText, joinDetails } from '@/utils/text';
import type { Formatters } from '@/utils/useFormatters';
import { getDeviceName, type HomeInventory } from './homeInventory';
import { createPhrase, type Phrase } from './phrases';

const WEEKDAY_SET_NAMES: Partial<Record<string, 'everyDay' | 'workdays' | 'weekends'>> = {
  '1234567': 'everyDay',
  '12345': 'workdays',
  '67': 'weekends',
};

function describeWeekdays(weekdays: number[], { formatWeekday }: Formatters): string {
  const sortedWeekdays = [...weekdays].sort();
  const setName = weekdays.length === 0 ? 'none' : WEEKDAY_SET_NAMES[sortedWeekdays.join('')];
  if (setName) return i18n.t(`automations.days.${setName}`);
  const days = sortedWeekdays.map((weekday) => formatWeekday(weekday, 'short')).join(', ');
  return i18n.t('automations.days.some', { days });
}

function describeSunsetOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return i18n.t('automations.sunset.exact');
  const direction = offsetMinutes < 0 ? 'before' : 'after';
  return i18n.t(`automations.sunset.${direction}`, { minutes: Math.abs(offsetMinutes) });
}

function describeRoom(roomId: string | undefined, { rooms }: HomeInventory): string {
  if (!roomId) return i18n.t('automations.anyRoom');
  return rooms.find(({ id }) => id === roomId)?.name ?? i18n.t('automations.removedRoom');
}

/** `subject` is the trigger's main parameter, and `scope` restricts it to some days or a room. */
function describeParams(
  { kind, params }: TriggerInput,
  inventory: HomeInventory,
  formatters: Formatters,
): { subject: string; scope?: string } {
  switch (kind) {
    case 'time':
      return { subject: params.time, scope: describeWeekdays(params.weekdays, formatters) };
    case 'sunset':
      return { subject: capitalizeText(describeSunsetOffset(params.offsetMinutes)) };
    case 'motion':
      return { subject: describeRoom(params.roomId, inventory) };
    case 'doorUnlocked': {
      const { deviceId } = params;
      return {
        subject: deviceId ? getDeviceName(inventory, deviceId) : i18n.t('automations.anyDoor'),
      };
    }
    case 'priceBelow': {
      const price = params.pricePerKwh;
      return {
        subject: typeof price === 'number' ? formatters.formatPrice(price) : `${price} kr/kWh`,
      };
    }
    case 'co2Above':
      return { subject: `${params.ppm} ppm`, scope: describeRoom(params.roomId, inventory) };
    case 'goodNight':
      return { subject: i18n.t('automations.triggers.goodNight.title') };
  }
}

export function describeTrigger(
  trigger: TriggerInput,
  inventory: HomeInventory,
  formatters: Formatters,
): { title: string; subtitle: string; phrase: Phrase } {
  const { kind } = trigger;
  const { subject, scope = '' } = describeParams(trigger, inventory, formatters);
  return {
    title: i18n.t(`automations.triggers.${kind}.title`),
    subtitle:
      kind === 'goodNight'
        ? i18n.t('automations.triggers.goodNight.hint')
        : capitalizeText(joinDetails(subject, scope)),
    phrase: createPhrase(subject, (marker) =>
      i18n.t(`automations.triggers.${kind}.phrase`, { subject: marker, scope }),
    ),
  };
}
