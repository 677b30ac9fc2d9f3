import fc from 'fast-check';

import { parseWeight } from './dogFormSchema';
import { parseInviteCode } from './inviteCodes';

test.each([
  ['4.2', 4.2],
  ['4,2', 4.2],
  [' 4.2 KG ', 4.2],
  ['４．２㎏', 4.2],
  ['.8', 0.8],
  ['10.', 10],
  ['', null],
  ['4.2.1', NaN],
  ['-3', NaN],
  ['1e2', NaN],
])('parseWeight reads "%s" as %s', (text, expectedWeight) => {
  expect(parseWeight(text)).toBe(expectedWeight);
});

test('parseWeight reads back every stored weight', () => {
  const weights = fc.integer({ min: 10, max: 12_000 }).map((hundredths) => hundredths / 100);

  fc.assert(
    fc.property(weights, (weightKg) => {
      expect(parseWeight(String(weightKg))).toBe(weightKg);
    }),
    { seed: 1 },
  );
});

test.each([
  ['k7m2qx', 'K7M2QX'],
  [' K7M-2QX\n', 'K7M2QX'],
  ['Ｋ７Ｍ ２ＱＸ', 'K7M2QX'],
  ['Code: K7M2QX (valid for 48 hours) sallang://join/K7M2QX', 'K7M2QX'],
  ['K7M2Q', null],
  ['ㅏ7ㅡ2ㅂㅌ', null],
])('parseInviteCode reads "%s" as %s', (text, expectedCode) => {
  expect(parseInviteCode(text)).toBe(expectedCode);
});
