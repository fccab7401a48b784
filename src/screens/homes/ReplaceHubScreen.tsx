import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { useReplaceHub } from '@/api/resources/homes';
import { useHub, useIsAdmin } from '@/api/snapshot';
import {
  Button,
  confirmAction,
  FormError,
  Notice,
  Screen,
  showToast,
  useDiscardGuard,
  useFormSubmit,
} from '@/components';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { SERIAL_ERROR_MAPPING, SerialField } from './SerialField';

/** Also attaches a hub to a home that has none. */
export function ReplaceHubScreen() {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();
  const isAdmin = useIsAdmin();
  const [hasPreviousHub] = useState(useHub() !== null);
  const replaceHub = useReplaceHub();
  const form = useForm({ defaultValues: { serial: '' } });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const title = t(hasPreviousHub ? 'homes.replaceHub.title' : 'homes.addHub.title');

  function confirmReplacement() {
    return confirmAction({
      title: t('homes.replaceHub.confirmTitle'),
      message: t('homes.replaceHub.confirmMessage'),
      confirmLabel: title,
      isDestructive: true,
    });
  }

  const { submitForm, isSubmitting } = useFormSubmit(
    form,
    async (values) => {
      if (hasPreviousHub && !(await confirmReplacement())) return;
      await replaceHub.mutateAsync(values);
      showToast(t('homes.replaceHub.done'));
      allowLeaving();
      closeScreen();
    },
    SERIAL_ERROR_MAPPING,
  );

  return (
    <FormProvider {...form}>
      <Screen title={title}>
        <Notice message={t(isAdmin ? 'homes.replaceHub.hint' : 'common.adminOnly')} />
        <SerialField />
        <FormError control={form.control} />
        <Button
          label={title}
          isDisabled={!isOnline || !isAdmin}
          isPending={isSubmitting}
          onPress={submitForm}
        />
      </Screen>
    </FormProvider>
  );
}
