import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connection';
import { hasProblemCode } from '@/api/errors';
import { useSetPowerLimit } from '@/api/resources/energy';
import {
  AppText,
  BottomSheet,
  Button,
  FormError,
  showErrorToast,
  TextField,
  useFormSubmit,
} from '@/components';
import { formatNameList } from '@/utils/nameList';
import { useFormatters } from '@/utils/useFormatters';

import { CardNote } from './CardNote';

interface Props {
  maxKw: number | null;
  onClose: () => void;
}

export function PowerLimitSheet({ maxKw, onClose }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isOnline = useIsOnline();
  const saveLimit = useSetPowerLimit();
  const removeLimit = useSetPowerLimit();
  const form = useForm({ defaultValues: { maxKw: maxKw === null ? '' : formatNumber(maxKw, 3) } });
  const { submitForm, isSubmitting } = useFormSubmit(
    form,
    (values) => saveLimit.mutateAsync(values).then(onClose),
    {
      fieldByProblemCode: { loadExceedsPowerLimit: 'maxKw' },
    },
  );
  const oversizedLoadNames =
    hasProblemCode(saveLimit.error, 'loadExceedsPowerLimit') && saveLimit.error.problem.names;

  return (
    <BottomSheet
      title={t('energy.limit.title')}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
    >
      <AppText color="textMuted">{t('energy.limit.explanation')}</AppText>
      <TextField
        control={form.control}
        name="maxKw"
        label={t('energy.limit.field')}
        hint={t('energy.limit.hint')}
        unit="kW"
        inputMode="decimal"
        onSubmitEditing={submitForm}
      />
      {oversizedLoadNames && (
        <CardNote
          text={t('energy.limit.oversizedLoads', { names: formatNameList(oversizedLoadNames) })}
        />
      )}
      <FormError control={form.control} />
      <Button
        label={t('common.save')}
        isPending={isSubmitting}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
      {maxKw !== null && (
        <Button
          label={t('energy.limit.remove')}
          variant="outline"
          isPending={removeLimit.isPending}
          isDisabled={!isOnline}
          onPress={() => removeLimit.mutateAsync({ maxKw: null }).then(onClose, showErrorToast)}
        />
      )}
    </BottomSheet>
  );
}
