import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { useSignedInUser } from '@/api/resources/account';
import { CardList, CardRow, Screen, showToast, useDiscardGuard } from '@/components';
import type { ScreenProps } from '@/navigation/stack';
import { ProfileFields, useProfileForm } from './ProfileFields';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const user = useSignedInUser();
  const { form, submitForm, isSubmitting } = useProfileForm(user, closeScreen);
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  function closeScreen() {
    showToast(t('common.saved'));
    allowLeaving();
    navigation.goBack();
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
