import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { getErrorMessage } from '@/services/api/errors';
import { setFieldErrors } from '@/services/api/fieldErrors';

import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

type SubmissionOptions<Output, Result> = {
  save: (values: Output) => Promise<Result>;
  /** Runs after the unsaved-changes guard is disabled, so it can navigate. */
  onSaved?: (result: Result) => void;
};

/** The submit props of `FormScreen`. */
type FormSubmission = { onSubmit: () => void; isSubmitting: boolean; submitError?: string };

/** Saves a valid form, shows a failure on its field or as `submitError`, and guards unsaved edits. */
export function useFormSubmission<Values extends FieldValues, Output, Result>(
  form: UseFormReturn<Values, unknown, Output>,
  { save, onSaved }: SubmissionOptions<Output, Result>,
): FormSubmission {
  const [submitError, setSubmitError] = useState<string>();
  const { isDirty, isSubmitting } = form.formState;
  const { disableGuard } = useUnsavedChangesGuard(isDirty);

  const submitForm = form.handleSubmit(async (values) => {
    setSubmitError(undefined);
    try {
      const result = await save(values);
      disableGuard();
      onSaved?.(result);
    } catch (error) {
      if (!setFieldErrors(error, form)) setSubmitError(getErrorMessage(error));
    }
  });

  return { onSubmit: () => void submitForm(), isSubmitting, submitError };
}
