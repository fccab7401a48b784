import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import type { Automation } from '@/api/schema';
import { useIsAdmin } from '@/api/snapshot';
import {
  AdminOnlyNotice,
  Notice,
  Screen,
  SectionHeader,
  showToast,
  TextField,
  useDiscardGuard,
  useFormSubmit,
} from '@/components';
import { HubNotice } from '@/devices/HubNotice';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { useFormatters } from '@/utils/useFormatters';
import { ActionsField } from './ActionsField';
import {
  createFormValues,
  type AutomationDefinition,
  type AutomationValues,
} from './automationForm';
import { AutomationPreview } from './AutomationPreview';
import { DeleteAutomationRow } from './DeleteAutomationRow';
import { LastRun } from './LastRun';
import { TriggerField } from './TriggerField';
import { useSaveAutomation } from './useSaveAutomation';

interface Props {
  automation?: Automation;
  /** The initial values of a new automation. */
  template?: AutomationDefinition;
}

/** Save is in the header, so the field at fault can be scrolled out of view. */
function useErrorSummary({
  formState: { errors },
  subscribe,
  clearErrors,
}: UseFormReturn<AutomationValues>) {
  const { t } = useTranslation();
  // Any edit can resolve a refusal of the whole rule, such as a loop.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && clearErrors('root'),
      }),
    [subscribe, clearErrors],
  );
  if (Object.keys(errors).length === 0) return undefined;
  return errors.root?.message ?? t('automations.errors.summary');
}

export function AutomationEditor({ automation, template }: Props) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();
  const isReadOnly = !useIsAdmin();
  const saveAutomation = useSaveAutomation(automation);
  const form = useForm({
    defaultValues: createFormValues(automation ?? template, useFormatters()),
  });
  const { control, formState } = form;
  const { allowLeaving } = useDiscardGuard(formState.isDirty);

  function closeEditor() {
    allowLeaving();
    closeScreen();
  }

  const { submitForm, isSubmitting } = useFormSubmit(
    form,
    async (values) => {
      await saveAutomation(values);
      showToast(t('common.saved'));
      closeEditor();
    },
    // An action's row shows the errors of all its properties.
    { mapFieldPath: (path) => path.replace(/^(actions\.\d+)\..*/, '$1') },
  );
  const saveAction = {
    label: t('common.save'),
    isPending: isSubmitting,
    isDisabled: !isOnline,
    onPress: submitForm,
  };
  const errorSummary = useErrorSummary(form);
  const editorTitle = t(automation ? 'automations.edit' : 'automations.new');

  return (
    <Screen
      title={isReadOnly ? t('automations.view') : editorTitle}
      headerAction={isReadOnly ? undefined : saveAction}
      footer={errorSummary && <Notice tone="danger" message={errorSummary} />}
    >
      <HubNotice />
      {isReadOnly && <AdminOnlyNotice />}
      <TextField
        control={control}
        name="name"
        label={t('automations.fields.name')}
        placeholder={t('automations.fields.namePlaceholder')}
        rules={{ required: t('automations.errors.name') }}
        returnKeyType="done"
        isDisabled={isReadOnly}
      />
      <SectionHeader title={t('automations.when')} />
      <TriggerField control={control} setValue={form.setValue} isReadOnly={isReadOnly} />
      <SectionHeader title={t('automations.then')} />
      <ActionsField control={control} isReadOnly={isReadOnly} />
      <AutomationPreview control={control} isReadOnly={isReadOnly}>
        {automation && <LastRun automation={automation} className="justify-center" />}
      </AutomationPreview>
      {automation && !isReadOnly && (
        <DeleteAutomationRow automation={automation} onDeleted={closeEditor} />
      )}
    </Screen>
  );
}
