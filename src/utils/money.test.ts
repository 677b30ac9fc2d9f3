import { i18n } from '@/locales/i18n';

import { formatKrw } from './money';

test.each([
  ['ko', '18,000원'],
  ['en', '₩18,000'],
])('formats whole won in %s', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatKrw(17_999.5)).toBe(expected);
});
