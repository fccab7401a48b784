import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Hub } from '@/api/schema';
import { useHomeSnapshot, useIsHomeLive } from '@/api/snapshot';
import { AppText, CardList, CardRow } from '@/components';
import { useFormatters } from '@/utils/useFormatters';

const STATUS_TONES = {
  online: 'primary',
  offline: 'warning',
  deviceNetworkOffline: 'warning',
  unknown: 'neutral',
} as const;

function useHubStatus(hub: Hub): keyof typeof STATUS_TONES {
  const isLive = useIsHomeLive();
  const isDeviceNetworkOnline = useHomeSnapshot(({ status }) => status.isDeviceNetworkOnline);
  if (!isLive) return 'unknown';
  if (!hub.online) return 'offline';
  return isDeviceNetworkOnline ? 'online' : 'deviceNetworkOffline';
}

function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 py-3">
      <AppText variant="secondary">{label}</AppText>
      <AppText weight="medium" selectable>
        {value}
      </AppText>
    </View>
  );
}

interface Props {
  hub: Hub;
}

export function HubCard({ hub }: Props) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const status = useHubStatus(hub);
  return (
    <CardList>
      <CardRow
        icon="hardware-chip"
        tone={STATUS_TONES[status]}
        isIconFilled={status === 'online'}
        title={t(`settings.hub.status.${status}.title`)}
        subtitle={t(`settings.hub.status.${status}.message`)}
      />
      {!hub.online && hub.lastSeen && (
        <DetailRow label={t('settings.hub.lastSeen')} value={formatDayAndTime(hub.lastSeen)} />
      )}
      <DetailRow label={t('settings.hub.serial')} value={hub.serial} />
      <DetailRow label={t('settings.hub.firmware')} value={hub.firmware || t('common.unknown')} />
    </CardList>
  );
}
