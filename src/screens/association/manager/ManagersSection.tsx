import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/api/constants';
import { useSignedInUser } from '@/api/resources/account';
import { useAddManager, useRemoveManager } from '@/api/resources/associations';
import type { Manager } from '@/api/schema';
import { CardList, SectionHeader } from '@/components';
import { runDestructiveAction } from '@/components/modals/destructiveAction';
import { AddPersonButton } from '@/components/people/AddPersonButton';
import { EmailSheet } from '@/components/people/EmailSheet';
import { getPersonName, PersonRow } from '@/components/people/PersonRow';
import { useManagedAssociation } from '../AssociationProvider';

function ManagerRow({ manager }: { manager: Manager }) {
  const { t } = useTranslation();
  const isCurrentUser = useSignedInUser().id === manager.userId;
  const removal = useRemoveManager(useManagedAssociation().id);

  function removeManager() {
    const texts = t('association.removeManager', {
      returnObjects: true,
      name: getPersonName(manager),
    });
    return runDestructiveAction(texts, () => removal.mutateAsync(manager.userId));
  }

  return (
    <PersonRow
      person={manager}
      isCurrentUser={isCurrentUser}
      status={manager.displayName ? undefined : t('association.managers.notSignedIn')}
      isRemoving={removal.isPending}
      onRemove={isCurrentUser ? undefined : removeManager}
    />
  );
}

export function ManagersSection() {
  const { t } = useTranslation();
  const { id, managers } = useManagedAssociation();
  const addition = useAddManager(id);
  const sheetTexts = t('association.addManager', { returnObjects: true });
  return (
    <>
      <SectionHeader title={t('association.managers.title')} />
      <CardList>
        {managers.map((manager) => (
          <ManagerRow key={manager.userId} manager={manager} />
        ))}
      </CardList>
      <AddPersonButton
        label={sheetTexts.title}
        personCount={managers.length}
        limit={LIMITS.managersPerAssociation}
        renderSheet={(closeSheet) => (
          <EmailSheet texts={sheetTexts} addPerson={addition.mutateAsync} onClose={closeSheet} />
        )}
      />
    </>
  );
}
