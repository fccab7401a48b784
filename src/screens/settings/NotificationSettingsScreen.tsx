import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import {
  useNotificationChannels,
  useSignedInUser,
  useUpdateCurrentUser,
} from '@/api/resources/account';
import type { NotificationChannels, NotificationPreferences } from '@/api/schema';
import {
  CardList,
  CardRow,
  Icon,
  Notice,
  QueryView,
  Screen,
  SectionHeader,
  showErrorToast,
  SwitchRow,
  type IconName,
} from '@/components';
import { useAppNavigation } from '@/navigation/stack';
import { useNotificationPermission } from '@/services/useNotificationPermission';
import { useServices } from '@/services/useServices';
import { formatPhoneNumber } from '@/utils/text';

interface PreferenceRowProps {
  name: keyof NotificationPreferences;
  icon: IconName;
  subtitle?: string;
}

function PreferenceRow({ name, icon, subtitle }: PreferenceRowProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { preferences } = useSignedInUser();
  const updateUser = useUpdateCurrentUser();
  return (
    <SwitchRow
      icon={icon}
      title={t(`settings.notifications.${name}`)}
      subtitle={subtitle}
      value={preferences[name]}
      isDisabled={!isOnline}
      isPending={updateUser.isPending}
      onChange={(isEnabled) =>
        updateUser.mutate({ preferences: { [name]: isEnabled } }, { onError: showErrorToast })
      }
    />
  );
}

function PushRow({ isAvailable }: { isAvailable: boolean }) {
  const { t } = useTranslation();
  const availability = isAvailable ? 'available' : 'openAppOnly';
  const status = useNotificationPermission() === 'denied' ? 'denied' : availability;
  return (
    <CardRow
      icon="notifications"
      tone={status === 'available' ? 'primary' : 'warning'}
      title={t('settings.notifications.push')}
      subtitle={t(`settings.notifications.pushStatus.${status}`)}
    />
  );
}

function SmsRow({ isAvailable }: { isAvailable: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { phone } = useSignedInUser();
  const title = t('settings.notifications.sms');

  if (!isAvailable) {
    return (
      <CardRow
        icon="chatbubble"
        tone="neutral"
        title={title}
        subtitle={t('settings.notifications.unavailable')}
      />
    );
  }
  if (!phone) {
    return (
      <CardRow
        icon="chatbubble"
        title={title}
        subtitle={t('settings.notifications.addPhone')}
        onPress={() => navigation.navigate('Profile')}
      />
    );
  }
  return <PreferenceRow name="sms" icon="chatbubble" subtitle={formatPhoneNumber(phone)} />;
}

function ChannelList({ channels }: { channels: NotificationChannels }) {
  const { email } = useSignedInUser();
  return (
    <CardList>
      <PushRow isAvailable={channels.push} />
      <PreferenceRow name="email" icon="mail" subtitle={email} />
      <SmsRow isAvailable={channels.sms} />
    </CardList>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const isPermissionDenied = useNotificationPermission() === 'denied';
  const channelsQuery = useNotificationChannels();
  return (
    <Screen title={t('settings.notifications.title')} isRefreshable>
      {isPermissionDenied && (
        <Notice
          tone="warning"
          icon="notifications-off"
          message={t('settings.notifications.permissionDenied')}
          action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
        />
      )}
      <SectionHeader title={t('settings.notifications.channels')} />
      <QueryView query={channelsQuery} skeletonHeights={[220]} isCompact>
        {(channels) => <ChannelList channels={channels} />}
      </QueryView>
      <SectionHeader title={t('settings.notifications.alarmTypes')} />
      <CardList>
        <CardRow
          icon="flame"
          title={t('settings.notifications.critical')}
          subtitle={t('settings.notifications.alwaysOn')}
          trailing={<Icon name="lock-closed" size={18} color="textMuted" />}
        />
        <PreferenceRow name="motion" icon="walk" />
        <PreferenceRow name="frost" icon="snow" />
        <PreferenceRow name="offline" icon="cloud-offline" />
        <PreferenceRow name="lowBattery" icon="battery-dead" />
      </CardList>
    </Screen>
  );
}
