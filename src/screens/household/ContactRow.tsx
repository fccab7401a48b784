import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DURATIONS_MS } from '@/api/constants';
import type { EmergencyContact } from '@/api/schema';
import { useIsAdmin } from '@/api/snapshot';
import { CardRow } from '@/components';
import { Avatar } from '@/components/people/Avatar';
import { formatPhoneNumber } from '@/utils/text';
import { ContactSheet } from './ContactSheet';

/** `1 min 30 s` for `order` 2. */
function formatEscalationDelay(order: number): string {
  const totalSeconds =
    (DURATIONS_MS.escalationDelay + (order - 1) * DURATIONS_MS.contactInterval) / 1000;
  const minutesText = `${Math.floor(totalSeconds / 60)}\u00a0min`;
  return totalSeconds % 60 === 0 ? minutesText : `${minutesText} ${totalSeconds % 60}\u00a0s`;
}

interface Props {
  contact: EmergencyContact;
  isSmsAvailable: boolean;
  /** Present while the list is being reordered. */
  moveButtons?: ReactNode;
}

export function ContactRow({ contact, isSmsAvailable, moveButtons }: Props) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deliveryText = isSmsAvailable
    ? t('household.contacts.messagedAfter', { delay: formatEscalationDelay(contact.order) })
    : t('household.contacts.notMessaged');
  return (
    <>
      <CardRow
        leading={<Avatar text={String(contact.order)} />}
        title={contact.name}
        subtitle={
          moveButtons ? deliveryText : `${formatPhoneNumber(contact.phone)}\n${deliveryText}`
        }
        control={moveButtons}
        onPress={isAdmin && !moveButtons ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <ContactSheet
          contact={contact}
          isSmsAvailable={isSmsAvailable}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
