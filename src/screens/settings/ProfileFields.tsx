import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNotificationChannels, useUpdateCurrentUser } from '@/api/resources/account';
import type { User } from '@/api/schema';
import { FormError, TextField, useFormSubmit } from '@/components';
import { formatPhoneNumber } from '@/utils/text';

interface ProfileValues {
  displayName: string;
  phone: string;
}

export function useProfileForm(user: User, onSaved?: () => void) {
  const updateUser = useUpdateCurrentUser();
  const form = useForm<ProfileValues>({
    defaultValues: { displayName: user.displayName, phone: formatPhoneNumber(user.phone ?? '') },
  });
  const submission = useFormSubmit(form, async ({ displayName, phone }) => {
    await updateUser.mutateAsync({ displayName, phone: phone.trim() || null });
    onSaved?.();
  });
  return { form, ...submission };
}

interface Props {
  form: UseFormReturn<ProfileValues>;
  onSubmit: () => void;
}

export function ProfileFields({ form, onSubmit }: Props) {
  const { t } = useTranslation();
  const isSmsUnavailable = useNotificationChannels().data?.sms === false;
  return (
    <>
      <TextField
        control={form.control}
        name="displayName"
        label={t('settings.profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <TextField
        control={form.control}
        name="phone"
        label={t('settings.profile.phone')}
        hint={t(
          isSmsUnavailable ? 'settings.profile.smsUnavailable' : 'settings.profile.phoneHint',
        )}
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      <FormError control={form.control} />
    </>
  );
}
