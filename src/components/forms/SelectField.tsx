import { useState } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Option, OptionValue } from '../controls/options';
import { OptionSheet } from '../modals/OptionSheet';
import { PickerButton } from './PickerButton';
import type { FieldProps } from './TextField';

interface Props<Values extends FieldValues, Name extends FieldPath<Values>> extends FieldProps<
  Values,
  Name
> {
  options: readonly Option<OptionValue>[];
}

export function SelectField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  options,
  ...buttonProps
}: Props<Values, Name>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(({ value }) => value === field.value);
  return (
    <>
      <PickerButton
        {...buttonProps}
        valueText={selectedOption?.label ?? t('common.choose')}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={buttonProps.label}
          options={options}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
