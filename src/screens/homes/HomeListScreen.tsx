import { useTranslation } from 'react-i18next';
import type { Association } from '@/api/schema';
import { useAccountOverview, type AccountOverview } from '@/api/useAccountOverview';
import {
  Button,
  CardList,
  CardRow,
  EmptyState,
  QueryView,
  Screen,
  SectionHeader,
} from '@/components';
import { useAppNavigation, type ScreenProps } from '@/navigation/stack';
import { AssociationRow } from '../association/AssociationRow';
import { HomeCard } from './HomeCard';
import { InvitationCard } from './InvitationCard';

function AssociationSection({ associations }: { associations: Association[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader title={t('homes.associations.title')} />
      <CardList>
        {associations.map((association) => (
          <AssociationRow key={association.id} association={association} />
        ))}
        <CardRow
          icon="add"
          title={t('homes.associations.create')}
          subtitle={t('homes.associations.createHint')}
          onPress={() => navigation.navigate('CreateAssociation')}
        />
      </CardList>
    </>
  );
}

function HomeListContent({ homes, invitations, associations }: AccountOverview) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const addHubAction = {
    label: t('homes.addHub.title'),
    onPress: () => navigation.navigate('AddHub'),
  };
  const isEmpty = homes.length + invitations.length + associations.length === 0;
  return (
    <>
      {invitations.length > 0 && <SectionHeader title={t('homes.invitation.title')} />}
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {isEmpty ? (
        <EmptyState
          icon="home"
          title={t('homes.empty.title')}
          message={t('homes.empty.message')}
          action={addHubAction}
        />
      ) : (
        <>
          <SectionHeader title={t('homes.yourHomes')} />
          {homes.map((home) => (
            <HomeCard key={home.id} home={home} />
          ))}
          <Button variant="outline" icon="add" {...addHubAction} />
        </>
      )}
      <AssociationSection associations={associations} />
    </>
  );
}

export function HomeListScreen({ navigation }: ScreenProps<'HomeList'>) {
  const { t } = useTranslation();
  const overviewQuery = useAccountOverview();
  return (
    <Screen
      title={t('homes.title')}
      headerAction={{
        label: t('homes.account'),
        onPress: () => navigation.navigate('AccountSettings'),
      }}
      isRefreshable
    >
      <QueryView query={overviewQuery} skeletonHeights={[116, 116, 48]}>
        {(overview) => <HomeListContent {...overview} />}
      </QueryView>
    </Screen>
  );
}
