import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { AppText } from '@/components';

export const CODE_LENGTH = 6;
/** Leaves room for the spaces and words that come along with a pasted code. */
const MAX_PASTE_LENGTH = 100;

interface Props {
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

export function CodeInput({ value, hasError, onChange }: Props) {
  const { t } = useTranslation();
  const unfocusedBorderClass = hasError ? 'border border-danger' : 'border border-border';
  return (
    <CodeField
      aria-label={t('signIn.code.label')}
      value={value}
      onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
      cellCount={CODE_LENGTH}
      maxLength={MAX_PASTE_LENGTH}
      keyboardType="number-pad"
      textContentType="oneTimeCode"
      autoFocus
      rootStyle={{ gap: 8 }}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          aria-hidden
          className={`h-[60px] flex-1 items-center justify-center rounded-field bg-input ${isFocused ? 'border-2 border-primary' : unfocusedBorderClass}`}
        >
          <AppText variant="banner" weight="bold">
            {symbol}
          </AppText>
        </View>
      )}
    />
  );
}
