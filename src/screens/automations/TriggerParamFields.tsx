import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RANGES } from '@/api/constants';
import {
  FieldFrame,
  SelectField,
  SIGNED_DECIMAL_KEYBOARD,
  Stepper,
  TextField,
  TimeField,
  WeekdayPicker,
} from '@/components';
import { capitalizeText } from '@/utils/text';
import type { AutomationValues } from './automationForm';
import { listRoomOptions, useHomeInventory } from './homeInventory';
import { listTriggerSources, type TriggerKind } from './triggerKinds';

const SUNSET_OFFSET_STEP_MINUTES = 15;

interface Props {
  control: Control<AutomationValues>;
}

function TimeFields({ control }: Props) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'trigger.params.weekdays',
    rules: { validate: (weekdays) => weekdays.length > 0 || t('automations.errors.weekdays') },
  });
  return (
    <>
      <TimeField
        control={control}
        name="trigger.params.time"
        label={t('automations.fields.time')}
      />
      <FieldFrame label={t('automations.fields.weekdays')} error={fieldState.error?.message}>
        <WeekdayPicker value={field.value} onChange={field.onChange} />
      </FieldFrame>
    </>
  );
}

function SunsetFields({ control }: Props) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'trigger.params.offsetMinutes' });

  function formatOffset(offsetMinutes: number) {
    if (offsetMinutes === 0) return capitalizeText(t('automations.sunset.exact'));
    const minutes = Math.abs(offsetMinutes);
    return t(`automations.fields.${offsetMinutes < 0 ? 'minutesBefore' : 'minutesAfter'}`, {
      minutes,
    });
  }

  return (
    <FieldFrame hint={t('automations.fields.sunsetHint')} error={fieldState.error?.message}>
      <Stepper
        label={t('automations.fields.offset')}
        value={field.value}
        range={RANGES.sunsetOffsetMinutes}
        step={SUNSET_OFFSET_STEP_MINUTES}
        formatValue={formatOffset}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

/** The rooms that have a sensor for triggers of `kind`. */
function useSensorRoomOptions(kind: TriggerKind) {
  const inventory = useHomeInventory();
  return listRoomOptions(inventory, listTriggerSources(kind, inventory));
}

function MotionFields({ control }: Props) {
  const { t } = useTranslation();
  const options = useSensorRoomOptions('motion');
  return (
    <SelectField
      control={control}
      name="trigger.params.roomId"
      label={t('automations.fields.room')}
      options={options}
      isDisabled={options.length === 0}
    />
  );
}

function DoorFields({ control }: Props) {
  const { t } = useTranslation();
  const locks = listTriggerSources('doorUnlocked', useHomeInventory());
  const { field } = useController({ control, name: 'trigger.params.deviceId' });
  const options = [
    { value: '', label: capitalizeText(t('automations.anyDoor')) },
    ...locks.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const isChoiceValid = options.some(({ value }) => value === field.value);
  if (locks.length <= 1 && isChoiceValid) return null;
  return (
    <SelectField
      control={control}
      name="trigger.params.deviceId"
      label={t('automations.fields.door')}
      options={options}
    />
  );
}

function PriceFields({ control }: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name="trigger.params.pricePerKwh"
      label={t('automations.fields.price')}
      hint={t('automations.fields.priceHint')}
      unit="kr/kWh"
      keyboardType={SIGNED_DECIMAL_KEYBOARD}
    />
  );
}

function Co2Fields({ control }: Props) {
  const { t } = useTranslation();
  const anyRoom = { value: '', label: t('automations.fields.anyRoom') };
  const options = [anyRoom, ...useSensorRoomOptions('co2Above')];
  return (
    <>
      <TextField
        control={control}
        name="trigger.params.ppm"
        label={t('automations.fields.co2')}
        hint={t('automations.fields.co2Hint', RANGES.co2Threshold)}
        unit="ppm"
        keyboardType="number-pad"
      />
      <SelectField
        control={control}
        name="trigger.params.roomId"
        label={t('automations.fields.room')}
        options={options}
      />
    </>
  );
}

const FIELDS_BY_KIND = {
  time: TimeFields,
  sunset: SunsetFields,
  motion: MotionFields,
  doorUnlocked: DoorFields,
  priceBelow: PriceFields,
  co2Above: Co2Fields,
  goodNight: null,
};

export function TriggerParamFields({ control, kind }: Props & { kind: TriggerKind }) {
  const Fields = FIELDS_BY_KIND[kind];
  return Fields && <Fields control={control} />;
}
