import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import {
  useCreateContact,
  useDeleteContact,
  useSendContactTestMessage,
  useUpdateContact,
} from '@/api/resources/contacts';
import type { EmergencyContact } from '@/api/schema';
import {
  BottomSheet,
  Button,
  DestructiveRow,
  FormError,
  OfflineNotice,
  showErrorToast,
  showToast,
  TextField,
  useFormSubmit,
} from '@/components';
import { formatPhoneNumber } from '@/utils/text';

interface Props {
  /** Omitted when adding a contact. */
  contact?: EmergencyContact;
  isSmsAvailable: boolean;
  onClose: () => void;
}

function TestMessageButton({
  contact,
  isPhoneEdited,
}: {
  contact: EmergencyContact;
  isPhoneEdited: boolean;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const testMessage = useSendContactTestMessage();
  const reportSuccess = () => showToast(t('household.testMessage.done', { name: contact.name }));
  return (
    <Button
      variant="outline"
      icon="chatbubble-outline"
      label={t(`household.testMessage.${isPhoneEdited ? 'saveFirst' : 'send'}`)}
      isDisabled={!isOnline || isPhoneEdited}
      isPending={testMessage.isPending}
      onPress={() => testMessage.mutateAsync(contact.id).then(reportSuccess, showErrorToast)}
    />
  );
}

function DeleteContactRow({ contact }: { contact: EmergencyContact }) {
  const { t } = useTranslation();
  const deletion = useDeleteContact();
  return (
    <DestructiveRow
      icon="trash-outline"
      texts={t('household.deleteContact', { returnObjects: true, name: contact.name })}
      isPending={deletion.isPending}
      onConfirm={() => deletion.mutateAsync(contact.id)}
    />
  );
}

export function ContactSheet({ contact, isSmsAvailable, onClose }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const creation = useCreateContact();
  const update = useUpdateContact();
  const form = useForm({
    defaultValues: { name: contact?.name ?? '', phone: formatPhoneNumber(contact?.phone ?? '') },
  });
  const { isDirty, dirtyFields } = form.formState;
  const { submitForm, isSubmitting } = useFormSubmit(form, async (values) => {
    if (contact) await update.mutateAsync({ contactId: contact.id, ...values });
    else await creation.mutateAsync(values);
    onClose();
  });

  return (
    <BottomSheet
      title={t(`household.contacts.${contact ? 'edit' : 'add'}`)}
      onClose={onClose}
      hasUnsavedChanges={isDirty}
    >
      <OfflineNotice />
      <TextField
        control={form.control}
        name="name"
        label={t('household.contacts.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!contact}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <TextField
        control={form.control}
        name="phone"
        label={t('household.contacts.phone')}
        hint={t('household.contacts.phoneHint')}
        inputMode="tel"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Button
        label={t('common.save')}
        isDisabled={!isOnline}
        isPending={isSubmitting}
        onPress={submitForm}
      />
      {contact && isSmsAvailable && (
        <TestMessageButton contact={contact} isPhoneEdited={!!dirtyFields.phone} />
      )}
      {contact && <DeleteContactRow contact={contact} />}
    </BottomSheet>
  );
}
