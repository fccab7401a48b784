import { useTranslation } from 'react-i18next';
import { useLeaveHome } from '@/api/resources/members';
import { useHome, useIsAdmin } from '@/api/snapshot';
import { AdminOnlyNotice, DestructiveRow, Screen } from '@/components';
import { useHomeNavigation } from '@/navigation/useHomeNavigation';
import { ContactsSection } from './ContactsSection';
import { MembersSection } from './MembersSection';

function LeaveHomeRow() {
  const { t } = useTranslation();
  const { name } = useHome();
  const { resetToHomeList } = useHomeNavigation();
  const leaving = useLeaveHome();
  return (
    <DestructiveRow
      icon="exit-outline"
      texts={t('household.leave', { returnObjects: true, name })}
      isPending={leaving.isPending}
      onConfirm={() => leaving.mutateAsync().then(resetToHomeList)}
    />
  );
}

export function HouseholdScreen() {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  return (
    <Screen title={t('settings.menu.Household')} isRefreshable>
      <MembersSection />
      <ContactsSection />
      {!isAdmin && (
        <>
          <AdminOnlyNotice />
          <LeaveHomeRow />
        </>
      )}
    </Screen>
  );
}
