import { i18n } from '@/locales/i18n';

import { ApiError, getErrorMessage, parseErrorResponse } from './errors';

test.each([
  ["a feature's code", new ApiError('nickname_taken', 409), 'That nickname is taken'],
  [
    'an unlisted code by its status',
    new ApiError('new_code', 404),
    "This was removed or can't be found",
  ],
  [
    "a 422 by its issue's type",
    new ApiError('validation_failed', 422, [{ type: 'invalid_recovery_code', loc: ['body'] }]),
    'That code is wrong or was already used',
  ],
  ['any other exception', new TypeError('undefined'), 'Something went wrong. Please try again.'],
])('translates %s', (_description, error, expectedMessage) => {
  expect(getErrorMessage(error)).toBe(expectedMessage);
});

test('reads an invalid path parameter as a missing object', async () => {
  const detail = [{ type: 'uuid_parsing', loc: ['path', 'place_id'] }];

  const error = await parseErrorResponse(Response.json({ detail }, { status: 422 }));

  expect(error).toMatchObject({ code: 'not_found', status: 404 });
});

test("uses the app's language", async () => {
  await i18n.changeLanguage('ko');

  expect(getErrorMessage(new ApiError('offline'))).toBe('오프라인 상태예요');
});
