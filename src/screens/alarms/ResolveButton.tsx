import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { useResolveAlarm } from '@/api/resources/alarms';
import type { Alarm } from '@/api/schema';
import { AppText, BottomSheet, Button, FormError, TextField, useFormSubmit } from '@/components';
import { useAlarmRequest } from './useAlarmRequest';

/** A new trigger closes the sheet, so that it is seen before it is resolved. The note is kept. */
export function ResolveButton({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const awaitRequest = useAlarmRequest();
  const resolveAlarm = useResolveAlarm();
  const [reviewedTriggerId, setReviewedTriggerId] = useState<string | null>(null);
  const { id: alarmId, triggerId } = alarm;
  const form = useForm({ defaultValues: { note: alarm.note ?? '' } });
  const { isDirty } = form.formState;
  const { submitForm, isSubmitting } = useFormSubmit(form, ({ note }) =>
    awaitRequest(resolveAlarm.mutateAsync({ alarmId, triggerId, note })),
  );
  // Whoever checks on a motion alarm keeps its sensor triggered.
  const isResolvable = alarm.clearedAt !== null || alarm.type === 'motion';

  function discardNote() {
    form.reset();
    setReviewedTriggerId(null);
  }

  return (
    <>
      <Button
        label={t('alarms.resolve.action')}
        variant={isResolvable && alarm.acknowledgedAt ? 'alarm' : 'alarmOutline'}
        isDisabled={!isResolvable || !isOnline}
        onPress={() => setReviewedTriggerId(triggerId)}
        className="flex-1"
      />
      {reviewedTriggerId === triggerId && (
        <BottomSheet
          title={t('alarms.resolve.title')}
          hasUnsavedChanges={isDirty}
          onClose={discardNote}
        >
          {alarm.shutoff?.status === 'closed' && (
            <AppText color="textMuted">{t('alarms.resolve.valveStaysClosed')}</AppText>
          )}
          <TextField
            control={form.control}
            name="note"
            label={t('alarms.resolve.noteLabel')}
            placeholder={t('alarms.resolve.notePlaceholder')}
            hint={t('alarms.resolve.noteHint')}
            multiline
          />
          <FormError control={form.control} />
          <Button
            label={t('alarms.resolve.confirm')}
            isPending={isSubmitting}
            isDisabled={!isOnline}
            onPress={submitForm}
          />
        </BottomSheet>
      )}
    </>
  );
}
