import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DURATIONS_MS, LIMITS } from '@/api/constants';
import { useNotificationChannels } from '@/api/resources/account';
import { useContacts } from '@/api/resources/contacts';
import { useIsAdmin } from '@/api/snapshot';
import { AppText, Notice, QueryView, SectionHeader } from '@/components';
import { AddPersonButton } from '@/components/people/AddPersonButton';
import { ContactList } from './ContactList';
import { ContactSheet } from './ContactSheet';

export function ContactsSection() {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const contactsQuery = useContacts();
  const channels = useNotificationChannels().data;
  const [isReordering, setIsReordering] = useState(false);
  const isSmsAvailable = channels?.sms !== false;
  const canReorder = isAdmin && (contactsQuery.data?.items.length ?? 0) > 1;
  const reorderAction = {
    label: t(isReordering ? 'common.done' : 'household.contacts.reorder'),
    onPress: () => setIsReordering(!isReordering),
  };

  return (
    <>
      <SectionHeader
        title={t('household.contacts.title')}
        action={canReorder ? reorderAction : undefined}
        className="mt-2"
      />
      {isSmsAvailable ? (
        <AppText variant="secondary" className="-mt-1.5">
          {t('household.contacts.hint')}
        </AppText>
      ) : (
        <Notice
          tone="warning"
          {...t('household.contacts.smsUnavailable', { returnObjects: true })}
        />
      )}
      <QueryView query={contactsQuery} skeletonHeights={[168]} isCompact>
        {({ items: contacts }) => (
          <>
            <ContactList
              contacts={contacts}
              isSmsAvailable={isSmsAvailable}
              isReordering={canReorder && isReordering}
            />
            {isAdmin && (
              <AddPersonButton
                label={t('household.contacts.add')}
                personCount={contacts.length}
                limit={LIMITS.contactsPerHome}
                renderSheet={(closeSheet) => (
                  <ContactSheet isSmsAvailable={isSmsAvailable} onClose={closeSheet} />
                )}
              />
            )}
          </>
        )}
      </QueryView>
      {channels && (
        <AppText variant="caption" className="text-center">
          {t(`household.alarmCentre.${channels.alarmCentre ? 'available' : 'unavailable'}`, {
            seconds: DURATIONS_MS.escalationDelay / 1000,
          })}
        </AppText>
      )}
    </>
  );
}
