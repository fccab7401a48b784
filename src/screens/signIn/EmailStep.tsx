import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestSignInCode } from '@/api/resources/account';
import { useSession } from '@/api/session';
import { Button, FormError, Notice, TextField, useFormSubmit } from '@/components';
import { useLanguage } from '@/i18n';
import { useStore } from '@/utils/store';
import { SignInLayout } from './SignInLayout';

interface Props {
  onCodeSent: (email: string) => void;
}

export function EmailStep({ onCodeSent }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasSessionExpired = useStore(useSession().status) === 'expired';
  const requestCode = useRequestSignInCode();
  const form = useForm({ defaultValues: { email: '' } });
  const { submitForm, isSubmitting } = useFormSubmit(form, async ({ email }) => {
    await requestCode.mutateAsync({ email, language });
    onCodeSent(email.trim());
  });

  return (
    <SignInLayout title={t('signIn.email.title')} message={t('signIn.email.message')}>
      {hasSessionExpired && <Notice tone="warning" message={t('errors.problem.unauthenticated')} />}
      <TextField
        control={form.control}
        name="email"
        label={t('signIn.email.label')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Button label={t('signIn.email.submit')} isPending={isSubmitting} onPress={submitForm} />
    </SignInLayout>
  );
}
