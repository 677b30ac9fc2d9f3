import fc from 'fast-check';

import { createReferralLink, parseReferralCode } from './referralCodes';

test.each(['7KQ2M9XA', ' 7kq2-m9xa ', '７ＫＱ２ Ｍ９ＸＡ'])('reads the typed code "%s"', (text) => {
  expect(parseReferralCode(text)).toBe('7KQ2M9XA');
});

test.each(['', '7KQ2M9X', '가나다라마바사아', 'sallang://join/ABC234'])('rejects "%s"', (text) => {
  expect(parseReferralCode(text)).toBeNull();
});

test('finds the link inside any message', () => {
  const codes = fc.stringMatching(/^[A-Z0-9]{8}$/);
  const property = fc.property(codes, fc.string(), fc.string(), (code, prefix, suffix) => {
    expect(parseReferralCode(`${prefix}\n${createReferralLink(code)}\n${suffix}`)).toBe(code);
  });
  fc.assert(property, { seed: 1 });
});
