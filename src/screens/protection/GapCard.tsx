import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice, useIsAdmin, useRooms } from '@/api/snapshot';
import { AppText, Button, Card, CardRow, Icon, Touchable } from '@/components';
import { useAppNavigation } from '@/navigation/stack';
import { joinDetails } from '@/utils/text';
import { CHECK_ICONS, requiresAdmin, type Check } from './checks';
import { useFixAction } from './useFixAction';

const MAX_LISTED_DEVICE_COUNT = 8;

function DeviceLink({ deviceId }: { deviceId: string }) {
  const navigation = useAppNavigation();
  const device = useDevice(deviceId);
  const room = useRooms().find(({ id }) => id === device?.roomId);
  if (!device) return null;
  return (
    <Touchable
      onPress={() => navigation.navigate('DeviceDetail', { deviceId })}
      className="min-h-12 flex-row items-center gap-2 border-t border-border py-2"
    >
      <AppText weight="medium" color="link" numberOfLines={2} className="flex-1">
        {joinDetails(device.name, room?.name)}
      </AppText>
      <Icon name="chevron-forward" size={20} />
    </Touchable>
  );
}

function DeviceLinks({ deviceIds }: { deviceIds: string[] }) {
  const { t } = useTranslation();
  const remainingCount = deviceIds.length - MAX_LISTED_DEVICE_COUNT;
  return (
    <View className="-mb-3">
      {deviceIds.slice(0, MAX_LISTED_DEVICE_COUNT).map((deviceId) => (
        <DeviceLink key={deviceId} deviceId={deviceId} />
      ))}
      {remainingCount > 0 && (
        <AppText variant="secondary" className="pb-3">
          {t('protection.moreDevices', { remainingCount })}
        </AppText>
      )}
    </View>
  );
}

function GapRemedy({ gap }: { gap: Check }) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const fixAction = useFixAction(gap);
  if (fixAction) return <Button {...fixAction} variant="outline" />;
  if (requiresAdmin(gap) && !isAdmin) {
    return (
      <AppText variant="secondary" weight="medium">
        {t('protection.adminOnly')}
      </AppText>
    );
  }
  return <DeviceLinks deviceIds={gap.deviceIds} />;
}

export function GapCard({ gap }: { gap: Check }) {
  const { t } = useTranslation();
  return (
    <Card>
      <CardRow
        isFlush
        icon={CHECK_ICONS[gap.code]}
        tone="warning"
        title={t(`protection.checks.${gap.code}.failed`)}
        subtitle={t(`protection.checks.${gap.code}.advice`)}
      />
      <GapRemedy gap={gap} />
    </Card>
  );
}
