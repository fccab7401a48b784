import { useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { hasProblemCode } from '@/api/errors';
import { useAssociation } from '@/api/resources/associations';
import type { AssociationDetail } from '@/api/schema';
import { EmptyState, QueryView, Screen } from '@/components';
import { useHomeNavigation } from '@/navigation/useHomeNavigation';
import { createRequiredContext } from '@/utils/createRequiredContext';

export interface ManagedAssociation extends AssociationDetail {
  /** False while this is only the last known state, as of `updatedAt`. */
  isLive: boolean;
  updatedAt: number;
}

const [AssociationContext, useManagedAssociation] =
  createRequiredContext<ManagedAssociation>('AssociationContext');

export { useManagedAssociation };

interface Props extends PropsWithChildren {
  associationId: string;
}

/** Renders `children` once the association is loaded, and for as long as the user manages it. */
export function AssociationProvider({ associationId, children }: Props) {
  const { t } = useTranslation();
  const { resetToHomeList } = useHomeNavigation();
  const { query, isLive } = useAssociation(associationId);
  const { data, dataUpdatedAt: updatedAt } = query;
  const association = useMemo(
    () => data && { ...data, isLive, updatedAt },
    [data, isLive, updatedAt],
  );
  const isAccessLost = hasProblemCode(query.error, 'notFound');

  if (association && !isAccessLost)
    return <AssociationContext value={association}>{children}</AssociationContext>;
  return (
    <Screen title={t('association.title')}>
      {isAccessLost ? (
        <EmptyState
          icon="business"
          tone="neutral"
          title={t('association.accessLost.title')}
          message={t('association.accessLost.message')}
          action={{ label: t('association.accessLost.action'), onPress: resetToHomeList }}
        />
      ) : (
        <QueryView query={query} skeletonHeights={[116, 208, 146]}>
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
