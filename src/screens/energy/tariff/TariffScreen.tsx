import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connection';
import { useSetTariff, useTariff } from '@/api/resources/prices';
import type { Tariff } from '@/api/schema';
import { useIsAdmin } from '@/api/snapshot';
import {
  AdminOnlyNotice,
  AppText,
  FormError,
  QueryView,
  Screen,
  SectionHeader,
  showToast,
  TextField,
  useDiscardGuard,
  useFormSubmit,
} from '@/components';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { useFormatters } from '@/utils/useFormatters';

import { ContractFields, GridFeeFields } from './tariffFields';
import { createTariffInput, createTariffValues } from './tariffValues';

function TariffForm({ tariff }: { tariff: Tariff }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const isAdmin = useIsAdmin();
  const isOnline = useIsOnline();
  const setTariff = useSetTariff();
  // `tariff` can be a cached value that a refetch replaces after the form has opened.
  const form = useForm({
    values: createTariffValues(tariff, useFormatters()),
    resetOptions: { keepDirtyValues: true },
  });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const { submitForm, isSubmitting } = useFormSubmit(form, async (values) => {
    await setTariff.mutateAsync(createTariffInput(values));
    showToast(t('common.saved'));
    allowLeaving();
    closeScreen();
  });
  const saveAction = {
    label: t('common.save'),
    isPending: isSubmitting,
    isDisabled: !isOnline,
    onPress: submitForm,
  };
  const fieldProps = { control: form.control, isDisabled: !isAdmin };

  return (
    <Screen title={t('energy.tariff.title')} headerAction={isAdmin ? saveAction : undefined}>
      <FormError control={form.control} />
      {isAdmin ? (
        <AppText color="textMuted">{t('energy.tariff.explanation')}</AppText>
      ) : (
        <AdminOnlyNotice />
      )}
      <SectionHeader title={t('energy.tariff.contract')} />
      <ContractFields {...fieldProps} />
      <SectionHeader title={t('energy.tariff.gridFee')} />
      <GridFeeFields {...fieldProps} />
      <SectionHeader title={t('energy.tariff.tax')} />
      <TextField
        {...fieldProps}
        name="vatPercent"
        label={t('energy.tariff.vat')}
        hint={t('energy.tariff.vatHint')}
        unit="%"
        inputMode="decimal"
      />
    </Screen>
  );
}

export function TariffScreen() {
  const { t } = useTranslation();
  const query = useTariff();
  if (query.data) return <TariffForm tariff={query.data} />;
  return (
    <Screen title={t('energy.tariff.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
