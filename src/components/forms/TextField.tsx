import { useState } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '@/theme/useColors';
import { AppText } from '../AppText';
import { FieldFrame } from './FieldFrame';

/** The decimal pad has no minus sign. */
export const SIGNED_DECIMAL_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface FieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'> {
  label: string;
  hint?: string;
  isDisabled?: boolean;
}

interface Props<Values extends FieldValues, Name extends FieldPath<Values>>
  extends FieldProps<Values, Name>, TextInputProps {
  /** Shown after the text, such as `kW`. */
  unit?: string;
}

export function TextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  label,
  hint,
  unit,
  isDisabled,
  ...inputProps
}: Props<Values, Name>) {
  const colors = useColors();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-border';

  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <View
        className={`flex-row items-center rounded-field border bg-input ${error ? 'border-danger' : validBorderClass}`}
      >
        <TextInput
          ref={ref}
          aria-label={label}
          value={String(value ?? '')}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          editable={!isDisabled}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={2}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-4 py-3 font-poppins text-[15px] outline-none ${inputProps.multiline ? 'min-h-24' : 'min-h-12'} ${isDisabled ? 'text-text-muted' : 'text-text'}`}
          {...inputProps}
        />
        {!!unit && (
          <AppText variant="secondary" className="pr-4">
            {unit}
          </AppText>
        )}
      </View>
    </FieldFrame>
  );
}
