import { useState } from 'react';
import { useController, useWatch, type UseFormSetValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CardList, CardRow, FieldFrame, Notice, OptionSheet } from '@/components';
import { useFormatters } from '@/utils/useFormatters';
import { buildTrigger, type AutomationFieldProps, type AutomationValues } from './automationForm';
import { useHomeInventory } from './homeInventory';
import {
  findMissingSourceType,
  listTriggerSources,
  TRIGGER_ICONS,
  TRIGGER_KINDS,
  type TriggerKind,
} from './triggerKinds';
import { TriggerParamFields } from './TriggerParamFields';
import { describeTrigger } from './triggerText';

interface Props extends AutomationFieldProps {
  setValue: UseFormSetValue<AutomationValues>;
}

export function TriggerField({ control, setValue, isReadOnly }: Props) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const inventory = useHomeInventory();
  const [isChoosing, setIsChoosing] = useState(false);
  const rules = { required: t('automations.errors.trigger') };
  const { field, fieldState } = useController({ control, name: 'trigger.kind', rules });
  const trigger = buildTrigger(useWatch({ control, name: 'trigger' }));
  const missingType = trigger && findMissingSourceType(trigger.kind, inventory);
  const { title, subtitle } = trigger
    ? describeTrigger(trigger, inventory, formatters)
    : { title: t('automations.chooseTrigger'), subtitle: t('automations.chooseTriggerHint') };
  const options = TRIGGER_KINDS.map((kind) => ({
    value: kind,
    icon: TRIGGER_ICONS[kind],
    label: t(`automations.triggers.${kind}.title`),
    description: t(`automations.triggers.${kind}.hint`),
  }));

  function selectKind(kind: TriggerKind) {
    if (kind === field.value) return;
    // Only motion requires a room.
    const sensor = kind === 'motion' ? listTriggerSources(kind, inventory)[0] : undefined;
    setValue('trigger.params.roomId', sensor?.roomId ?? '');
    field.onChange(kind);
  }

  return (
    <>
      <FieldFrame error={fieldState.error?.message}>
        <CardList>
          <CardRow
            icon={trigger ? TRIGGER_ICONS[trigger.kind] : 'add'}
            isIconFilled={trigger !== null}
            title={title}
            subtitle={subtitle}
            onPress={isReadOnly ? undefined : () => setIsChoosing(true)}
          />
        </CardList>
      </FieldFrame>
      {missingType && (
        <Notice tone="warning" message={t(`automations.missingSource.${missingType}`)} />
      )}
      {trigger && !isReadOnly && <TriggerParamFields control={control} kind={trigger.kind} />}
      {isChoosing && (
        <OptionSheet
          title={t('automations.triggerQuestion')}
          options={options}
          value={trigger?.kind}
          onSelect={selectKind}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
