import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { useCreateAssociation } from '@/api/resources/associations';
import {
  Button,
  CardList,
  CardRow,
  FormError,
  Screen,
  SectionHeader,
  TextField,
  useDiscardGuard,
  useFormSubmit,
} from '@/components';
import type { ScreenProps } from '@/navigation/stack';

const FEATURES = [
  { name: 'alarms', icon: 'notifications' },
  { name: 'sirens', icon: 'flame' },
  { name: 'privacy', icon: 'lock-closed' },
] as const;

export function CreateAssociationScreen({ navigation }: ScreenProps<'CreateAssociation'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const creation = useCreateAssociation();
  const form = useForm({ defaultValues: { name: '' } });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const { submitForm, isSubmitting } = useFormSubmit(form, async (values) => {
    const { id } = await creation.mutateAsync(values);
    allowLeaving();
    navigation.replace('ManagedAssociation', { associationId: id });
  });

  return (
    <Screen
      title={t('association.create.title')}
      footer={
        <Button
          label={t('association.create.submit')}
          isDisabled={!isOnline}
          isPending={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <TextField
        control={form.control}
        name="name"
        label={t('association.create.name')}
        hint={t('association.create.nameHint')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <SectionHeader title={t('association.create.featuresTitle')} />
      <CardList>
        {FEATURES.map(({ name, icon }) => (
          <CardRow
            key={name}
            icon={icon}
            {...t(`association.create.features.${name}`, { returnObjects: true })}
          />
        ))}
      </CardList>
    </Screen>
  );
}
