import { useTranslation } from 'react-i18next';
import { useHome, useHub, useIsAdmin } from '@/api/snapshot';
import { AdminOnlyNotice, CardList, CardRow, Notice, Screen, SectionHeader } from '@/components';
import type { ScreenProps } from '@/navigation/stack';
import { joinDetails } from '@/utils/text';
import { HomeAdminMenu } from './HomeAdminMenu';
import { HubCard } from './HubCard';

export function HomeSettingsScreen({ navigation }: ScreenProps<'HomeSettings'>) {
  const { t } = useTranslation();
  const home = useHome();
  const hub = useHub();
  const isAdmin = useIsAdmin();
  const openDetails = isAdmin ? () => navigation.navigate('HomeDetails') : undefined;
  const addHubAction = {
    label: t('homes.addHub.title'),
    onPress: () => navigation.navigate('ReplaceHub'),
  };

  return (
    <Screen title={t('settings.menu.HomeSettings')} isRefreshable>
      <CardList>
        <CardRow icon="home" title={home.name} subtitle={home.address} onPress={openDetails} />
        <CardRow
          icon="location"
          title={t(`homes.priceAreas.${home.priceArea}.name`)}
          subtitle={joinDetails(home.priceArea, home.timezone)}
          onPress={openDetails}
        />
      </CardList>
      <SectionHeader title={t('settings.hub.title')} />
      {hub ? (
        <HubCard hub={hub} />
      ) : (
        <Notice
          tone="warning"
          title={t('homes.status.noHub')}
          message={t('settings.hub.missing')}
          action={isAdmin ? addHubAction : undefined}
        />
      )}
      {isAdmin ? <HomeAdminMenu /> : <AdminOnlyNotice />}
    </Screen>
  );
}
