import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { useSignedInUser } from '@/api/resources/account';
import { CardList, CardRow, Screen, showToast, useDiscardGuard } from '@/components';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { ProfileFields, useProfileForm } from './ProfileFields';

export function ProfileScreen() {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();
  const user = useSignedInUser();
  const { form, submitForm, isSubmitting } = useProfileForm(user, finishSave);
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  function finishSave() {
    showToast(t('common.saved'));
    allowLeaving();
    closeScreen();
  }

  return (
    <Screen
      title={t('settings.profile.title')}
      headerAction={{
        label: t('common.save'),
        onPress: submitForm,
        isPending: isSubmitting,
        isDisabled: !isOnline,
      }}
    >
      <CardList>
        <CardRow icon="mail" title={user.email} subtitle={t('settings.profile.emailHint')} />
      </CardList>
      <ProfileFields form={form} onSubmit={submitForm} />
    </Screen>
  );
}
