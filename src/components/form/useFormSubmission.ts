import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import isEmpty from 'lodash/isEmpty';
import { useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/modal';
import { getErrorMessage } from '@/services/api/errors';
import { setFieldErrors } from '@/services/api/fieldErrors';

import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

type SubmissionOptions<Output, Result> = {
  /** `creationId` is the same on every attempt, so that a retry creates one object. */
  save: (values: Output, creationId: string) => Promise<Result>;
  successMessage?: string;
  /** Also reports field errors above the submit button, since they may be scrolled out of view. */
  isLongForm?: boolean;
  /** Guards input that the form opened with, such as a photo just taken. */
  hasUnsavedInput?: boolean;
  /** Runs after the unsaved-changes guard is disabled, so it can navigate. */
  onSaved?: (result: Result) => void;
};

/** The submit props of `FormLayout`. */
type FormSubmission = { onSubmit: () => void; isSubmitting: boolean; submitError?: string };

/** Saves a valid form, shows a failure on its field or as `submitError`, and guards unsaved edits. */
export function useFormSubmission<Values extends FieldValues, Output, Result>(
  form: UseFormReturn<Values, unknown, Output>,
  {
    save,
    successMessage,
    isLongForm,
    hasUnsavedInput = false,
    onSaved,
  }: SubmissionOptions<Output, Result>,
): FormSubmission {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [creationId] = useState(() => randomUUID());
  const isSavingRef = useRef(false);
  const [submitError, setSubmitError] = useState<string>();
  const { isDirty, isSubmitting, isSubmitted, errors } = form.formState;
  const { disableGuard } = useUnsavedChangesGuard(isDirty || hasUnsavedInput);

  async function saveValues(values: Output): Promise<void> {
    // A second tap can arrive before the button is disabled, or while the screen closes.
    if (isSavingRef.current || !navigation.isFocused()) return;
    isSavingRef.current = true;
    setSubmitError(undefined);
    try {
      const result = await save(values, creationId);
      if (successMessage) showToast(successMessage);
      disableGuard();
      onSaved?.(result);
    } catch (error) {
      if (!setFieldErrors(error, form)) setSubmitError(getErrorMessage(error));
    } finally {
      isSavingRef.current = false;
    }
  }

  const showsErrorSummary = isLongForm && isSubmitted && !isEmpty(errors);
  return {
    onSubmit: () => void form.handleSubmit(saveValues)(),
    isSubmitting,
    submitError: showsErrorSummary ? t('common.validation.invalid') : submitError,
  };
}
