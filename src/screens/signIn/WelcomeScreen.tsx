import { useTranslation } from 'react-i18next';
import type { User } from '@/api/schema';
import { Button, TextButton } from '@/components';
import { ProfileFields, useProfileForm } from '../settings/ProfileFields';
import { useSignOutAction } from '../settings/useSignOutAction';
import { SignInLayout } from './SignInLayout';

interface Props {
  user: User;
}

/** Completes the first sign-in. The router replaces it once the user has a name. */
export function WelcomeScreen({ user }: Props) {
  const { t } = useTranslation();
  const { form, submitForm, isSubmitting } = useProfileForm(user);
  const signOutAction = useSignOutAction();
  return (
    <SignInLayout title={t('signIn.welcome.title')} message={t('signIn.welcome.message')}>
      <ProfileFields form={form} onSubmit={submitForm} />
      <Button label={t('common.continue')} isPending={isSubmitting} onPress={submitForm} />
      <TextButton {...signOutAction} className="-mt-2" />
    </SignInLayout>
  );
}
