import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useContacts } from '@/api/resources/contacts';
import type { EmergencyContact } from '@/api/schema';
import { useIsAdmin } from '@/api/snapshot';
import {
  BottomSheet,
  Button,
  CardList,
  CardRow,
  EmptyState,
  QueryView,
  showToast,
} from '@/components';
import { useAppNavigation } from '@/navigation/stack';
import { useServices } from '@/services/useServices';
import { formatPhoneNumber } from '@/utils/text';

const FIRE_SERVICE_NUMBER = '110';

function useStartCall() {
  const { t } = useTranslation();
  const { callPhoneNumber } = useServices();
  return (phoneNumber: string) =>
    callPhoneNumber(phoneNumber).catch(() =>
      showToast(t('alarms.call.failed', { phoneNumber: formatPhoneNumber(phoneNumber) }), 'danger'),
    );
}

export function CallFireServiceButton(
  props: Pick<ComponentProps<typeof Button>, 'variant' | 'isLarge'>,
) {
  const { t } = useTranslation();
  const startCall = useStartCall();
  return (
    <Button
      {...props}
      icon="call"
      label={t('alarms.call.fireService')}
      onPress={() => startCall(FIRE_SERVICE_NUMBER)}
    />
  );
}

function ContactList({ contacts }: { contacts: EmergencyContact[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const startCall = useStartCall();

  if (contacts.length === 0) {
    const nextStep = isAdmin
      ? { action: { label: t('alarms.call.add'), onPress: () => navigation.navigate('Household') } }
      : { message: t('alarms.call.emptyMember') };
    return <EmptyState icon="call" title={t('alarms.call.empty')} {...nextStep} />;
  }
  return (
    <CardList>
      {contacts.map(({ id, name, phone }) => (
        <CardRow
          key={id}
          icon="call"
          isIconFilled
          title={name}
          subtitle={formatPhoneNumber(phone)}
          onPress={() => startCall(phone)}
        />
      ))}
    </CardList>
  );
}

export function CallContactButton() {
  const { t } = useTranslation();
  const contactsQuery = useContacts();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="alarmOutline"
        icon="call"
        label={t('alarms.call.contact')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={t('alarms.call.title')} onClose={() => setIsSheetOpen(false)}>
          <QueryView query={contactsQuery} skeletonHeights={[72]} isCompact>
            {({ items }) => <ContactList contacts={items} />}
          </QueryView>
        </BottomSheet>
      )}
    </>
  );
}
