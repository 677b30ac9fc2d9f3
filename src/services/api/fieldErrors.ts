import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

import { i18n } from '@/locales/i18n';

import { ApiError, translateErrorCode, type ValidationIssue } from './errors';

function translateIssue({ type, ctx = {} }: ValidationIssue): string {
  switch (type) {
    case 'missing':
      return i18n.t('common.validation.required');
    case 'string_too_short':
      return i18n.t('common.validation.tooShort', { count: Number(ctx.min_length) });
    case 'string_too_long':
      return i18n.t('common.validation.tooLong', { count: Number(ctx.max_length) });
    case 'greater_than_equal':
      return i18n.t('common.validation.tooSmall', { limit: Number(ctx.ge).toLocaleString() });
    case 'less_than_equal':
      return i18n.t('common.validation.tooLarge', { limit: Number(ctx.le).toLocaleString() });
    default:
      return translateErrorCode(type, ctx) ?? i18n.t('common.validation.invalid');
  }
}

/**
 * Shows each issue of a 422 on the top-level field of `form` that its `loc` names first.
 * Returns false when no field matched, in which case the caller shows `getErrorMessage(error)`.
 */
export function setFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): boolean {
  if (!(error instanceof ApiError)) return false;
  const values = form.getValues();
  let hasFieldError = false;
  for (const issue of error.issues) {
    // `loc` starts with the request part, such as "body".
    const name = issue.loc.slice(1).find((key) => get(values, String(key)) !== undefined);
    if (name === undefined) continue;
    form.setError(name as Path<Values>, { type: 'server', message: translateIssue(issue) });
    hasFieldError = true;
  }
  return hasFieldError;
}
