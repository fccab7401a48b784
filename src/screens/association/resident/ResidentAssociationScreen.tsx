import { useTranslation } from 'react-i18next';
import { useAssociations, useLeaveAssociation, useResidency } from '@/api/resources/associations';
import type { Residency } from '@/api/schema';
import { useHub, useIsAdmin, useIsHomeLive } from '@/api/snapshot';
import {
  AdminOnlyNotice,
  CardList,
  DestructiveRow,
  EmptyState,
  Notice,
  QueryView,
  Screen,
  StatusBanner,
} from '@/components';
import { useFormatters } from '@/utils/useFormatters';
import { AssociationRow } from '../AssociationRow';
import { JoinForm } from './JoinForm';
import { SharingSummary } from './SharingSummary';

function ResidencyStatus({ residency }: { residency: Residency }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isLive = useIsHomeLive();
  const isHubOnline = useHub()?.online;
  return (
    <>
      {isLive && !isHubOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          {...t('association.residency.hubOffline', { returnObjects: true })}
        />
      )}
      <StatusBanner
        icon="business"
        tone={isLive && isHubOnline ? 'primary' : 'neutral'}
        title={residency.associationName}
        lines={[
          t('association.residency.unit', { name: residency.unitName }),
          t('association.residency.joined', { date: formatDate(residency.joinedAt) }),
        ]}
      />
    </>
  );
}

function JoinOffer() {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  if (isAdmin) return <JoinForm />;
  return (
    <EmptyState icon="business" {...t('association.residency.none', { returnObjects: true })} />
  );
}

function LeaveRow({ name }: { name: string }) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const leaving = useLeaveAssociation();
  if (!isAdmin) return <AdminOnlyNotice />;
  return (
    <DestructiveRow
      icon="exit-outline"
      texts={t('association.leave', { returnObjects: true, name })}
      isPending={leaving.isPending}
      onConfirm={leaving.mutateAsync}
    />
  );
}

function ManagedAssociationList() {
  const associations = useAssociations().data?.items ?? [];
  if (associations.length === 0) return null;
  return (
    <CardList>
      {associations.map((association) => (
        <AssociationRow key={association.id} association={association} />
      ))}
    </CardList>
  );
}

export function ResidentAssociationScreen() {
  const { t } = useTranslation();
  const residencyQuery = useResidency();
  return (
    <Screen title={t('association.title')} isRefreshable>
      <QueryView query={residencyQuery} skeletonHeights={[116, 300, 220]}>
        {({ residency }) => (
          <>
            {residency ? <ResidencyStatus residency={residency} /> : <JoinOffer />}
            <ManagedAssociationList />
            <SharingSummary />
            {residency && <LeaveRow name={residency.associationName} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
