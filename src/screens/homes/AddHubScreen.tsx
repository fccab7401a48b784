import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RequestBody } from '@/api/client';
import { useIsOnline } from '@/api/connection';
import { useCreateHome } from '@/api/resources/homes';
import { useInvitations } from '@/api/resources/invitations';
import {
  Button,
  FormError,
  Screen,
  TextButton,
  useDiscardGuard,
  useFormSubmit,
} from '@/components';
import { useHomeNavigation } from '@/navigation/useHomeNavigation';
import { useIsFirstScreen } from '@/navigation/useIsFirstScreen';
import { HomeFields } from './HomeFields';
import { InvitationCard } from './InvitationCard';
import { SERIAL_ERROR_MAPPING, SerialField } from './SerialField';

export function AddHubScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { resetToHome, resetToHomeList } = useHomeNavigation();
  const isFirstScreen = useIsFirstScreen();
  const invitations = useInvitations().data?.items;
  const createHome = useCreateHome();
  const form = useForm<RequestBody<'createHome'>>({
    defaultValues: { serial: '', name: '', address: '', priceArea: 'NO1' },
  });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const { submitForm, isSubmitting } = useFormSubmit(
    form,
    async (values) => {
      const home = await createHome.mutateAsync(values);
      allowLeaving();
      resetToHome(home.id);
    },
    SERIAL_ERROR_MAPPING,
  );

  return (
    <FormProvider {...form}>
      <Screen
        title={t('homes.addHub.title')}
        headerAction={
          isFirstScreen ? { label: t('homes.addHub.skip'), onPress: resetToHomeList } : undefined
        }
        footer={
          <>
            <FormError control={form.control} />
            <Button
              label={t('homes.addHub.title')}
              isDisabled={!isOnline}
              isPending={isSubmitting}
              onPress={submitForm}
            />
          </>
        }
      >
        {isFirstScreen &&
          invitations?.map((invitation) => (
            <InvitationCard key={invitation.id} invitation={invitation} />
          ))}
        <SerialField />
        <HomeFields />
        {isFirstScreen && (
          <TextButton label={t('homes.addHub.managerLink')} onPress={resetToHomeList} />
        )}
      </Screen>
    </FormProvider>
  );
}
