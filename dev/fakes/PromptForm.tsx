import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { TextField } from '@/components/forms/TextField';

interface Props {
  label: string;
  hint: string;
  pattern: RegExp;
  defaultValue?: string;
  onSubmit: (text: string) => void;
}

/** Takes as typed text what a phone would get from a native control. */
export function PromptForm({ label, hint, pattern, defaultValue = '', onSubmit }: Props) {
  const { control, handleSubmit } = useForm({ defaultValues: { text: defaultValue } });
  const submitText = handleSubmit(({ text }) => onSubmit(text));
  return (
    <>
      <TextField
        control={control}
        name="text"
        label={label}
        hint={hint}
        rules={{ validate: (text) => pattern.test(text) || hint }}
        autoFocus
        onSubmitEditing={() => submitText()}
      />
      <Button label="Confirm" onPress={submitText} />
    </>
  );
}
