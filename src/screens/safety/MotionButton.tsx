import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetMotionArmed } from '@/api/resources/protection';
import { useCanControl, useHomeSnapshot } from '@/api/snapshot';
import { Button, showErrorToast } from '@/components';
import { useServices } from '@/services/useServices';

export function MotionButton(props: Pick<ComponentProps<typeof Button>, 'variant' | 'className'>) {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const canControl = useCanControl();
  const isArmed = useHomeSnapshot(({ status }) => status.isMotionArmed);
  const { mutate: setMotionArmed, isPending } = useSetMotionArmed();
  return (
    <Button
      {...props}
      label={t(`safety.motion.${isArmed ? 'disarm' : 'arm'}`)}
      isPending={isPending}
      isDisabled={!canControl}
      onPress={() =>
        setMotionArmed(
          { isArmed: !isArmed },
          { onSuccess: () => playHaptic('success'), onError: showErrorToast },
        )
      }
    />
  );
}
