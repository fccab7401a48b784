import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNotificationChannels } from '@/api/resources/account';
import { useContacts } from '@/api/resources/contacts';
import type { Delivery } from '@/api/schema';
import { AppText } from '@/components';
import { formatCountdown } from '@/utils/text';
import { useRemainingMs } from '@/utils/useRemainingMs';
import { AlarmPanel } from './AlarmLayout';

interface Props {
  escalatesAt: string;
  deliveries: Delivery[];
}

/** Null when the server has no recipient or no channel to escalate to. */
function useNextRecipient(deliveries: Delivery[]): string | null {
  const { t } = useTranslation();
  const contacts = useContacts().data?.items;
  const channels = useNotificationChannels().data;
  if (!contacts || !channels) return t('alarms.audiences.contact');
  if (!channels.sms || contacts.length === 0) {
    return channels.alarmCentre ? t('alarms.audiences.alarmCentre') : null;
  }
  const messagedNames = deliveries
    .filter(({ audience }) => audience === 'contact')
    .map(({ recipientName }) => recipientName);
  return (
    contacts.find(({ name }) => !messagedNames.includes(name))?.name ??
    t('alarms.audiences.contact')
  );
}

export function EscalationCountdown({ escalatesAt, deliveries }: Props) {
  const { t } = useTranslation();
  const remainingMs = useRemainingMs(escalatesAt);
  const recipient = useNextRecipient(deliveries);

  if (recipient === null) {
    return (
      <AlarmPanel>
        <AppText color="onGradient">{t('alarms.escalation.nobody')}</AppText>
      </AlarmPanel>
    );
  }
  return (
    <AlarmPanel>
      <View accessible role="timer" className="flex-row items-center gap-3">
        <AppText variant="banner" color="onGradient" className="min-w-14">
          {formatCountdown(remainingMs)}
        </AppText>
        <View className="flex-1">
          <AppText variant="label" color="onGradient">
            {t('alarms.escalation.next', { recipient })}
          </AppText>
          <AppText variant="secondary" color="onGradient">
            {t('alarms.escalation.hint')}
          </AppText>
        </View>
      </View>
    </AlarmPanel>
  );
}
