import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FormError } from '../forms/FormError';
import { TextField } from '../forms/TextField';
import { useFormSubmit } from '../forms/useFormSubmit';
import { BottomSheet } from '../modals/BottomSheet';
import { showToast } from '../modals/toast';
import { OfflineNotice } from '../OfflineNotice';

interface Props {
  texts: { title: string; message: string; submit: string; done: string };
  addPerson: (values: { email: string }) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the email address of a new member or manager. */
export function EmailSheet({ texts, addPerson, onClose }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: { email: '' } });
  const { submitForm, isSubmitting } = useFormSubmit(
    form,
    async (values) => {
      await addPerson(values);
      onClose();
      showToast(texts.done);
    },
    { fieldByProblemCode: { alreadyMember: 'email', alreadyManager: 'email' } },
  );

  return (
    <BottomSheet title={texts.title} onClose={onClose} hasUnsavedChanges={form.formState.isDirty}>
      <OfflineNotice />
      <AppText color="textMuted">{texts.message}</AppText>
      <TextField
        control={form.control}
        name="email"
        label={t('household.person.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Button
        label={texts.submit}
        isDisabled={!isOnline}
        isPending={isSubmitting}
        onPress={submitForm}
      />
    </BottomSheet>
  );
}
