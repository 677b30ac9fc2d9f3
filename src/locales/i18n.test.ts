import { i18n } from './i18n';

test('formats a particle inside a resource', () => {
  const text = i18n.services.interpolator.interpolate(
    '{{name, 과/와}} 산책',
    { name: '별' },
    'ko',
    {},
  );

  expect(text).toBe('별과 산책');
});

test.each([
  [1, '1 hour ago'],
  [2, '2 hours ago'],
])('selects the English plural form for a count of %i', (count, expected) => {
  expect(i18n.t('common.time.hoursAgo', { count })).toBe(expected);
});
