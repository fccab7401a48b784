import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { LIMITS } from '@/api/constants';
import { hasProblemCode } from '@/api/errors';
import { useJoinAssociation } from '@/api/resources/associations';
import {
  AppText,
  Button,
  FormError,
  Notice,
  SectionHeader,
  showToast,
  TextField,
  useDiscardGuard,
  useFormSubmit,
} from '@/components';

export function JoinForm() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const joining = useJoinAssociation();
  const form = useForm({ defaultValues: { joinCode: '', unitName: '' } });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const { submitForm, isSubmitting } = useFormSubmit(
    form,
    async (values) => {
      const { associationName } = await joining.mutateAsync(values);
      allowLeaving();
      showToast(t('association.join.done', { name: associationName }));
    },
    { fieldByProblemCode: { joinCodeUnknown: 'joinCode', unitNameTaken: 'unitName' } },
  );

  return (
    <>
      <SectionHeader title={t('association.join.title')} />
      <AppText color="textMuted">{t('association.join.introduction')}</AppText>
      <TextField
        control={form.control}
        name="joinCode"
        label={t('association.joinCode.title')}
        hint={t('association.join.codeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('unitName')}
      />
      <TextField
        control={form.control}
        name="unitName"
        label={t('association.join.unitName')}
        hint={t('association.join.unitNameHint')}
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {hasProblemCode(joining.error, 'limitExceeded') ? (
        // The default text tells the user to remove one, which a resident cannot do.
        <Notice
          tone="danger"
          message={t('association.join.full', { limit: LIMITS.unitsPerAssociation })}
        />
      ) : (
        <FormError control={form.control} />
      )}
      <Button
        label={t('association.join.submit')}
        isDisabled={!isOnline}
        isPending={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
