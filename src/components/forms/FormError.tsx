import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { Notice } from '../Notice';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
}

/** Shows the submit error that belongs to no field. Every form needs one. */
export function FormError<Values extends FieldValues>({ control }: Props<Values>) {
  const message = useFormState({ control }).errors.root?.message;
  useAnnouncement(message);
  return message ? <Notice tone="danger" message={message} /> : null;
}
