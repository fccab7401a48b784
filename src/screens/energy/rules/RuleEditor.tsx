import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connection';
import { DEFAULT_LOAD_KW, HEATING_SETBACK_C, RANGES } from '@/api/constants';
import {
  useCreateEnergyRule,
  useDeleteEnergyRule,
  useUpdateEnergyRule,
} from '@/api/resources/energy';
import type { EnergyRule } from '@/api/schema';
import {
  Card,
  CardRow,
  DestructiveRow,
  FieldFrame,
  FormError,
  Notice,
  Screen,
  SelectField,
  showToast,
  Stepper,
  TextField,
  TimeField,
  useDiscardGuard,
  useFormSubmit,
} from '@/components';
import { getDeviceIcon } from '@/devices/deviceTypes';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { useFormatters } from '@/utils/useFormatters';

import type { LoadDevice } from '../loads';
import { formatRunTime } from '../plannedRuns';

const DEFAULT_HOURS_NEEDED = 4;
const DEFAULT_DEADLINE = '07:00';

interface Props {
  /** Undefined creates a rule for one of `devices`. */
  rule: EnergyRule | undefined;
  devices: LoadDevice[];
  initialDevice: LoadDevice;
}

function createDeviceOption({ id, name, roomName, type }: LoadDevice) {
  return { value: id, label: name, description: roomName, icon: getDeviceIcon(type) };
}

function DeleteRuleRow({ ruleId, onDeleted }: { ruleId: string; onDeleted: () => void }) {
  const { t } = useTranslation();
  const deleteRule = useDeleteEnergyRule();
  return (
    <DestructiveRow
      icon="trash-outline"
      texts={t('energy.editor.delete', { returnObjects: true })}
      isPending={deleteRule.isPending}
      onConfirm={() => deleteRule.mutateAsync(ruleId).then(onDeleted)}
    />
  );
}

export function RuleEditor({ rule, devices, initialDevice }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();
  const createRule = useCreateEnergyRule();
  const updateRule = useUpdateEnergyRule();
  const form = useForm({
    defaultValues: {
      deviceId: initialDevice.id,
      hoursNeeded: rule?.hoursNeeded ?? DEFAULT_HOURS_NEEDED,
      deadline: rule?.deadline ?? DEFAULT_DEADLINE,
      loadKw: formatNumber(rule?.loadKw ?? DEFAULT_LOAD_KW[initialDevice.type], 3),
    },
  });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const { allowLeaving } = useDiscardGuard(isDirty);
  const [deviceId, hoursNeeded, deadline] = useWatch({
    control,
    name: ['deviceId', 'hoursNeeded', 'deadline'],
  });
  const getDevice = (id: string) => devices.find((device) => device.id === id) ?? initialDevice;
  const { name, roomName, type } = getDevice(deviceId);

  function closeEditor() {
    allowLeaving();
    closeScreen();
  }

  function applyDefaultPower() {
    const loadKw = DEFAULT_LOAD_KW[getDevice(form.getValues('deviceId')).type];
    if (!dirtyFields.loadKw) form.resetField('loadKw', { defaultValue: formatNumber(loadKw) });
  }

  const { submitForm, isSubmitting } = useFormSubmit(
    form,
    async ({ deviceId, ...schedule }) => {
      if (rule) await updateRule.mutateAsync({ ruleId: rule.id, ...schedule });
      else await createRule.mutateAsync({ deviceId, ...schedule, enabled: true });
      showToast(t('common.saved'));
      closeEditor();
    },
    { fieldByProblemCode: { loadExceedsPowerLimit: 'loadKw' } },
  );

  return (
    <Screen
      title={t(rule ? 'energy.editor.edit' : 'energy.editor.new')}
      headerAction={{
        label: t('common.save'),
        isPending: isSubmitting,
        isDisabled: !isOnline,
        onPress: submitForm,
      }}
    >
      <FormError control={control} />
      {rule ? (
        <CardRow icon={getDeviceIcon(type)} title={name} subtitle={roomName} isFlush />
      ) : (
        <SelectField
          control={control}
          name="deviceId"
          label={t('energy.editor.device')}
          options={devices.map(createDeviceOption)}
          rules={{ onChange: applyDefaultPower }}
        />
      )}
      <Controller
        control={control}
        name="hoursNeeded"
        render={({ field: { value, onChange }, fieldState }) => (
          <FieldFrame label={t('energy.editor.hours')} error={fieldState.error?.message}>
            <Card>
              <Stepper
                label={t('energy.editor.hoursName')}
                value={value}
                range={RANGES.hoursNeeded}
                formatValue={formatRunTime}
                onChange={onChange}
              />
            </Card>
          </FieldFrame>
        )}
      />
      <TimeField control={control} name="deadline" label={t('energy.editor.deadline')} />
      <TextField
        control={control}
        name="loadKw"
        label={t('energy.editor.power')}
        hint={t('energy.editor.powerHint')}
        unit="kW"
        inputMode="decimal"
      />
      <Notice
        icon="time"
        title={t('energy.editor.preview', { count: hoursNeeded, deadline })}
        message={t(`energy.editor.otherHours.${type}`, { degrees: HEATING_SETBACK_C })}
      />
      {rule && <DeleteRuleRow ruleId={rule.id} onDeleted={closeEditor} />}
    </Screen>
  );
}
