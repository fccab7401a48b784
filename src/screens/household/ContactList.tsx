import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/api/connection';
import { useReorderContacts } from '@/api/resources/contacts';
import type { EmergencyContact } from '@/api/schema';
import { CardList, CardRow, IconButton, showErrorToast } from '@/components';
import { useServices } from '@/services/useServices';
import { ContactRow } from './ContactRow';

const MOVES = [
  { name: 'moveUp', icon: 'arrow-up', offset: -1 },
  { name: 'moveDown', icon: 'arrow-down', offset: 1 },
] as const;

interface Props {
  contacts: EmergencyContact[];
  isSmsAvailable: boolean;
  isReordering: boolean;
}

export function ContactList({ contacts, isSmsAvailable, isReordering }: Props) {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const isOnline = useIsOnline();
  const reordering = useReorderContacts();

  function moveContact(contactId: string, targetIndex: number) {
    const contactIds = contacts.map(({ id }) => id).filter((id) => id !== contactId);
    contactIds.splice(targetIndex, 0, contactId);
    playHaptic('selection');
    reordering.mutate({ contactIds }, { onError: showErrorToast });
  }

  function renderMoveButtons(contact: EmergencyContact, index: number) {
    return (
      <View className="-mr-2.5 flex-row justify-end">
        {MOVES.map(({ name, icon, offset }) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(`household.contacts.${name}`, { name: contact.name })}
            isDisabled={!isOnline || reordering.isPending || !contacts[index + offset]}
            onPress={() => moveContact(contact.id, index + offset)}
          />
        ))}
      </View>
    );
  }

  return (
    <CardList>
      {contacts.length === 0 && (
        <CardRow
          icon="call"
          tone="warning"
          {...t('household.contacts.empty', { returnObjects: true })}
        />
      )}
      {contacts.map((contact, index) => (
        <ContactRow
          key={contact.id}
          contact={contact}
          isSmsAvailable={isSmsAvailable}
          moveButtons={isReordering && renderMoveButtons(contact, index)}
        />
      ))}
    </CardList>
  );
}
