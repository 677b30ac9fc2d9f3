import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { isEmpty } from 'lodash';
import { useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/modal';
import { getErrorMessage } from '@/services/api/errors';
import { setFieldErrors } from '@/services/api/fieldErrors';

import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

type SubmissionOptions<Output> = {
  /** `creationId` is the same on every attempt, so that a retry creates one object. */
  save: (values: Output, creationId: string) => Promise<unknown>;
  successMessage: string;
  /** Leaves the screen after a save. The default goes back. */
  leaveScreen?: (creationId: string) => void;
};

type SubmissionProps = { onSubmit: () => void; isSubmitting: boolean; submitError?: string };

/** Returns the submit props of a `FormScreen`, and guards the form's unsaved changes. */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { save, successMessage, leaveScreen }: SubmissionOptions<Output>,
): SubmissionProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitted, errors } = form.formState;
  const { disableGuard } = useUnsavedChangesGuard(isDirty);
  const [creationId] = useState(() => randomUUID());
  const [requestError, setRequestError] = useState<string>();
  // A second tap can arrive before the button is disabled, or while the screen closes.
  const isLockedRef = useRef(false);

  async function saveValues(values: Output): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setRequestError(undefined);
    try {
      await save(values, creationId);
    } catch (error) {
      isLockedRef.current = false;
      if (!setFieldErrors(error, form)) setRequestError(getErrorMessage(error));
      return;
    }
    showToast(successMessage);
    disableGuard();
    if (leaveScreen) leaveScreen(creationId);
    else if (navigation.isFocused()) navigation.goBack();
  }

  // The field with the error may be scrolled out of view.
  const hasFieldErrors = isSubmitted && !isEmpty(errors);
  return {
    onSubmit: () => void form.handleSubmit(saveValues)(),
    isSubmitting,
    submitError: hasFieldErrors ? t('common.validation.invalid') : requestError,
  };
}
