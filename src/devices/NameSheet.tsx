import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { BottomSheet, Button, ChipGroup, FormError, TextField, useFormSubmit } from '@/components';

interface Props {
  title: string;
  label: string;
  submitLabel: string;
  initialName?: string;
  suggestions?: string[];
  saveName: (name: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the name of a device or a room. */
export function NameSheet({
  title,
  label,
  submitLabel,
  initialName = '',
  suggestions = [],
  saveName,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: { name: initialName } });
  const typedName = useWatch({ control: form.control, name: 'name' });
  const { submitForm, isSubmitting } = useFormSubmit(
    form,
    async ({ name }) => {
      await saveName(name);
      onClose();
    },
    { fieldByProblemCode: { roomNameTaken: 'name' } },
  );

  return (
    <BottomSheet title={title} onClose={onClose} hasUnsavedChanges={form.formState.isDirty}>
      <TextField
        control={form.control}
        name="name"
        label={label}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {suggestions.length > 0 && (
        <ChipGroup
          label={t('rooms.suggestionsLabel')}
          options={suggestions.map((name) => ({ value: name, label: name }))}
          value={typedName}
          onChange={(name) => form.setValue('name', name)}
        />
      )}
      <FormError control={form.control} />
      <Button
        label={submitLabel}
        isPending={isSubmitting}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
    </BottomSheet>
  );
}
