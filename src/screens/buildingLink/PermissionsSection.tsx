import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { useSetBuildingLink } from '@/api/resources/buildingLink';
import type { BuildingPermissions } from '@/api/schema';
import { useCanControl, useDevicesOfType, useIsAdmin } from '@/api/snapshot';
import {
  AdminOnlyNotice,
  CardList,
  Notice,
  SectionHeader,
  showErrorToast,
  SwitchRow,
} from '@/components';

type PermissionName = keyof BuildingPermissions;

const PERMISSIONS = [
  { name: 'valveCmd', icon: 'water' },
  { name: 'silenceCmd', icon: 'volume-mute' },
  { name: 'statusRead', icon: 'eye' },
] as const;

interface Props {
  permissions: BuildingPermissions;
}

export function PermissionsSection({ permissions }: Props) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const isOnline = useIsOnline();
  const isHubReachable = useCanControl();
  const ioModules = useDevicesOfType('ioModule');
  const update = useSetBuildingLink();

  /** A module's state holds the permissions that the hub enforces. */
  function isAwaitingHub(name: PermissionName): boolean {
    return ioModules.some(({ state }) => state[name] !== null && state[name] !== permissions[name]);
  }

  function getControlState(name: PermissionName) {
    const isSaving = update.isPending && update.variables[name] !== permissions[name];
    return {
      isPending: isSaving || (isHubReachable && isAwaitingHub(name)),
      // A request carries all three permissions, so a concurrent one would undo the first.
      isDisabled: !isAdmin || !isOnline || (update.isPending && !isSaving),
    };
  }

  return (
    <>
      <SectionHeader title={t('buildingLink.permissionsTitle')} />
      <CardList>
        {PERMISSIONS.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            {...t(`buildingLink.permissions.${name}`, { returnObjects: true })}
            {...getControlState(name)}
            value={permissions[name]}
            onChange={(isAllowed) =>
              update.mutate({ ...permissions, [name]: isAllowed }, { onError: showErrorToast })
            }
          />
        ))}
      </CardList>
      {!isHubReachable && PERMISSIONS.some(({ name }) => isAwaitingHub(name)) && (
        <Notice
          tone="warning"
          icon="time"
          {...t('buildingLink.awaitingHub', { returnObjects: true })}
        />
      )}
      {!isAdmin && <AdminOnlyNotice />}
    </>
  );
}
