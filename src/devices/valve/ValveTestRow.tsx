import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStartDeviceTest } from '@/api/resources/protection';
import { useCanControl, useHomeSnapshot, type DeviceOfType } from '@/api/snapshot';
import { Button, CardRow, confirmAction, showErrorToast } from '@/components';
import { capitalizeText, joinDetails } from '@/utils/text';
import { useFormatters } from '@/utils/useFormatters';

export function ValveTestRow({ valve }: { valve: DeviceOfType<'valve'> }) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatNumber } = useFormatters();
  const canControl = useCanControl();
  const isRunning = useHomeSnapshot(({ status }) => status.isValveTestRunning);
  const startTest = useStartDeviceTest();
  const { lastTest } = valve;
  const outcome = isRunning ? 'running' : (lastTest?.outcome ?? 'untested');

  async function confirmTest() {
    const isConfirmed = await confirmAction({
      icon: 'water',
      title: t('devices.valve.test.title'),
      message: t('devices.valve.test.message'),
      confirmLabel: t('devices.valve.test.confirm'),
    });
    if (isConfirmed) startTest.mutate(valve.id, { onError: showErrorToast });
  }

  function describeLastTest() {
    if (!lastTest || isRunning) return undefined;
    const { at, travelTimeMs } = lastTest;
    return joinDetails(
      capitalizeText(formatDayAndTime(at)),
      travelTimeMs !== null &&
        t('devices.valve.test.travelTime', { seconds: formatNumber(travelTimeMs / 1000) }),
    );
  }

  return (
    <View className="pb-3.5">
      <CardRow
        icon="pulse"
        tone={outcome === 'closeFailed' || outcome === 'openFailed' ? 'danger' : 'primary'}
        title={t(`devices.valve.outcomes.${outcome}`)}
        subtitle={describeLastTest()}
      />
      <Button
        label={t('devices.valve.test.start')}
        variant="outline"
        isPending={startTest.isPending || isRunning}
        isDisabled={!canControl}
        onPress={confirmTest}
      />
    </View>
  );
}
