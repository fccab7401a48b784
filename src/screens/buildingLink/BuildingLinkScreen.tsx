import { useTranslation } from 'react-i18next';
import { useBuildingLink } from '@/api/resources/buildingLink';
import { useCanControl, useDevicesOfType, useIsAdmin } from '@/api/snapshot';
import { EmptyState, QueryView, Screen } from '@/components';
import { HubNotice } from '@/devices/HubNotice';
import { useAppNavigation } from '@/navigation/stack';
import { joinDetails } from '@/utils/text';
import { LastCommandSection } from './LastCommandSection';
import { ModuleCard, TerminalsSection } from './ModuleCards';
import { PermissionsSection } from './PermissionsSection';

function MissingModule() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const canControl = useCanControl();
  const pairAction = {
    label: t('buildingLink.noModule.pair'),
    isDisabled: !canControl,
    onPress: () => navigation.navigate('PairDevice', { type: 'ioModule' }),
  };
  return (
    <EmptyState
      icon="git-network"
      title={t('buildingLink.noModule.title')}
      message={t('buildingLink.noModule.message')}
      action={isAdmin ? pairAction : undefined}
    />
  );
}

export function BuildingLinkScreen() {
  const { t } = useTranslation();
  const linkQuery = useBuildingLink();
  const ioModules = useDevicesOfType('ioModule');
  const hasModule = ioModules.length > 0;
  return (
    <Screen title={t('settings.menu.BuildingLink')} isRefreshable>
      <HubNotice />
      {!hasModule && <MissingModule />}
      {ioModules.map((ioModule) => (
        <ModuleCard key={ioModule.id} ioModule={ioModule} />
      ))}
      <QueryView query={linkQuery} skeletonHeights={[270, 76]} isCompact>
        {({ lastCommand, ...permissions }) => (
          <>
            <PermissionsSection permissions={permissions} />
            {(hasModule || lastCommand) && <LastCommandSection lastCommand={lastCommand} />}
          </>
        )}
      </QueryView>
      {ioModules.map((ioModule) => (
        <TerminalsSection
          key={ioModule.id}
          ioModule={ioModule}
          title={joinDetails(
            t('buildingLink.terminals.title'),
            ioModules.length > 1 && ioModule.name,
          )}
        />
      ))}
    </Screen>
  );
}
