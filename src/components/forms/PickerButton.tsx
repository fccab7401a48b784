import { Keyboard } from 'react-native';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable, type Action } from '../Touchable';
import { FieldFrame } from './FieldFrame';

interface Props extends Action {
  valueText: string;
  icon?: IconName;
  hint?: string;
  error?: string;
}

/** Looks like a text field and opens a picker. */
export function PickerButton({
  label,
  valueText,
  icon = 'chevron-down',
  hint,
  error,
  onPress,
  ...controlState
}: Props) {
  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={openPicker}
        className={`min-h-[50px] flex-row items-center gap-3 rounded-field border bg-input px-4 py-2 ${error ? 'border-danger' : 'border-border'}`}
        // Overrides the dimming of a disabled control, whose value must stay readable.
        style={controlState.isDisabled && { opacity: 1 }}
        {...controlState}
      >
        <AppText
          color={controlState.isDisabled ? 'textMuted' : 'text'}
          numberOfLines={2}
          className="flex-1"
        >
          {valueText}
        </AppText>
        {!controlState.isDisabled && <Icon name={icon} size={20} />}
      </Touchable>
    </FieldFrame>
  );
}
