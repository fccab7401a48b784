import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { ApiError } from '@/api/errors';
import type { ProblemCode } from '@/api/schema';
import { describeError, describeFieldError } from '@/i18n/describeError';
import { useServices } from '@/services/useServices';

interface ErrorMapping<Values extends FieldValues> {
  /** The field at which a refusal is shown: `{ roomNameTaken: 'name' }`. */
  fieldByProblemCode?: Partial<Record<ProblemCode, FieldPath<Values>>>;
  /** Translates a path in the request body to the form's, where they differ. */
  mapFieldPath?: (requestPath: string) => string;
}

function listErrorMessages<Values extends FieldValues>(
  error: unknown,
  { fieldByProblemCode, mapFieldPath }: ErrorMapping<Values>,
): { path?: string; message: string }[] {
  if (!(error instanceof ApiError)) return [{ message: describeError(error) }];
  const { code, errors } = error.problem;
  if (!errors?.length) return [{ path: fieldByProblemCode?.[code], message: describeError(error) }];
  return errors.map((fieldError) => ({
    path: mapFieldPath?.(fieldError.field) ?? fieldError.field,
    message: describeFieldError(fieldError),
  }));
}

/**
 * Returns the form's submit handler. The server validates: what `saveValues` throws is shown at the
 * fields that it names, and otherwise by `FormError`.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  saveValues: (values: Values) => Promise<unknown>,
  errorMapping: ErrorMapping<Values> = {},
) {
  const { playHaptic } = useServices();
  const { isSubmitting } = form.formState;

  function isFormField(path: string | undefined): path is FieldPath<Values> {
    return get(form.getValues(), path) !== undefined;
  }

  async function saveOrShowErrors(values: Values) {
    try {
      await saveValues(values);
    } catch (error) {
      playHaptic('error');
      listErrorMessages(error, errorMapping).forEach(({ path, message }, index) =>
        form.setError(isFormField(path) ? path : 'root', { message }, { shouldFocus: index === 0 }),
      );
    }
  }

  async function submitForm() {
    if (isSubmitting) return;
    // An error on a path with no registered input would otherwise block every later submit.
    form.clearErrors();
    await form.handleSubmit(saveOrShowErrors)();
  }

  return { submitForm, isSubmitting };
}
