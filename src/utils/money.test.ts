import { i18n } from '@/locales/i18n';

import { formatWon } from './money';

test.each([
  ['ko', '18,000원'],
  ['en', '₩18,000'],
])('formats whole won in %s', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatWon(17_999.5)).toBe(expected);
});
