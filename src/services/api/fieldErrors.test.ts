import { createFormControl } from 'react-hook-form';

import { ApiError, type ValidationIssue } from './errors';
import { setFieldErrors } from './fieldErrors';

function applyIssue(issue: ValidationIssue): { isMatched: boolean; message?: string } {
  const form = createFormControl({ defaultValues: { priceKrw: '50' } });
  const isMatched = setFieldErrors(new ApiError('validation_failed', 422, [issue]), form);
  return { isMatched, message: form.getFieldState('priceKrw').error?.message };
}

test('names the limit on the field that the issue locates', () => {
  const result = applyIssue({
    type: 'less_than_equal',
    loc: ['body', 'priceKrw'],
    ctx: { le: 2_000_000 },
  });

  expect(result).toEqual({ isMatched: true, message: 'Enter 2,000,000 or less' });
});

test('uses a general message for an unlisted issue type', () => {
  const result = applyIssue({ type: 'int_parsing', loc: ['body', 'priceKrw'] });

  expect(result.message).toBe('Check what you entered');
});

test('leaves an issue outside the form to the caller', () => {
  expect(applyIssue({ type: 'missing', loc: ['body', 'placeId'] }).isMatched).toBe(false);
});
