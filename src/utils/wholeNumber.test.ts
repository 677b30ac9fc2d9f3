import fc from 'fast-check';

import { parseWholeNumber } from './wholeNumber';

test.each(['15000', '15,000', '15000원', ' 15 000 원', '₩15,000', '１５，０００', '15000 KRW'])(
  'reads %s as 15000',
  (text) => {
    expect(parseWholeNumber(text)).toBe(15_000);
  },
);

test.each(['', '15.000', '1,5', '-3', '1e3', '1만5천'])('does not guess at "%s"', (text) => {
  expect(parseWholeNumber(text)).toBeNull();
});

test('reads back any number with thousands separators', () => {
  fc.assert(
    fc.property(fc.nat(), (value) => {
      expect(parseWholeNumber(value.toLocaleString('en-US'))).toBe(value);
    }),
    { seed: 1 },
  );
});
