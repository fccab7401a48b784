import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCanControl, useDevice, useHomeSnapshot, type DeviceOfType } from '@/api/snapshot';
import { Button, confirmAction, EmptyState, Notice, Screen, type IconName } from '@/components';
import { HubNotice } from '@/devices/HubNotice';
import { RemovedDeviceScreen } from '@/devices/RemovedDeviceScreen';
import { useAppNavigation, type ScreenProps } from '@/navigation/stack';
import type { Tone } from '@/theme/colors';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { AdminGate } from './AdminGate';
import { useValveCheck, type ValveCheckStep } from './useValveCheck';

const STAGES = [1, 2, 3];

const STEP_APPEARANCES: Record<ValveCheckStep, { stage: number; icon: IconName; tone?: Tone }> = {
  start: { stage: 1, icon: 'water' },
  closed: { stage: 2, icon: 'help' },
  reversed: { stage: 2, icon: 'swap-horizontal' },
  failed: { stage: 2, icon: 'warning', tone: 'danger' },
  verified: { stage: 3, icon: 'shield-checkmark', tone: 'success' },
  finished: { stage: 3, icon: 'checkmark', tone: 'success' },
};

function StageIndicator({ stage }: { stage: number }) {
  const { t } = useTranslation();
  const label = t('pairing.valveCheck.stage', { stage, stageCount: STAGES.length });
  return (
    <View accessible aria-label={label} className="flex-row gap-2">
      {STAGES.map((segment) => (
        <View
          key={segment}
          className={`h-1.5 flex-1 rounded-full ${segment <= stage ? 'bg-primary' : 'bg-tint'}`}
        />
      ))}
    </View>
  );
}

function useUnfinishedCheckGuard(isUnfinished: boolean) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  usePreventRemove(isUnfinished, async ({ data }) => {
    const texts = t('pairing.valveCheck.leave', { returnObjects: true });
    if (await confirmAction({ ...texts, isDestructive: true })) navigation.dispatch(data.action);
  });
}

function ValveCheck({ valve }: { valve: DeviceOfType<'valve'> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canControl = useCanControl();
  const hasLeak = useHomeSnapshot(({ openAlarms }) =>
    openAlarms.some(({ type }) => type === 'leak'),
  );
  const { step, confirmStep, denyStep, isMoving, isSaving } = useValveCheck(
    valve,
    navigation.goBack,
  );
  const { stage, ...appearance } = STEP_APPEARANCES[step];
  const isBlocked = step !== 'finished' && !canControl;
  const textKey = isMoving ? 'moving' : step;
  const title = t(`pairing.valveCheck.${textKey}.title`);
  useAnnouncement(title);
  useUnfinishedCheckGuard(isMoving || ['closed', 'reversed', 'verified'].includes(step));

  return (
    <>
      <HubNotice />
      {hasLeak && <Notice tone="danger" message={t('pairing.valveCheck.leakWarning')} />}
      <StageIndicator stage={stage} />
      <View className="grow justify-center">
        <EmptyState
          {...appearance}
          title={title}
          message={t(`pairing.valveCheck.${textKey}.message`)}
        />
      </View>
      <Button
        label={t(`pairing.valveCheck.${step}.confirm`)}
        isPending={denyStep ? isSaving : isMoving}
        isDisabled={isBlocked || (isMoving && !!denyStep)}
        onPress={confirmStep}
      />
      {denyStep && (
        <Button
          label={t('pairing.valveCheck.deny')}
          variant="outline"
          isPending={isMoving}
          isDisabled={isBlocked || isSaving}
          onPress={denyStep}
        />
      )}
    </>
  );
}

export function ValveCheckScreen({ route }: ScreenProps<'ValveCheck'>) {
  const { t } = useTranslation();
  const device = useDevice(route.params.deviceId);
  if (device?.type !== 'valve') return <RemovedDeviceScreen />;
  return (
    <Screen title={t('pairing.valveCheck.title')}>
      <AdminGate>
        <ValveCheck valve={device} />
      </AdminGate>
    </Screen>
  );
}
