import fc from 'fast-check';

import { priceFormSchema } from './priceForm';

const { priceKrw, quantity } = priceFormSchema.shape;

test.each(['15000', '15,000', '15000원', '₩15,000', ' 15,000 원 '])('reads %s as 15000', (text) => {
  expect(priceKrw.parse(text)).toBe(15_000);
});

test.each(['', '15.000', '1만5천', '-15000'])('asks for digits in place of "%s"', (text) => {
  expect(priceKrw.safeParse(text).error?.issues[0]?.message).toMatch(/in digits/);
});

test('accepts exactly the prices from 100 to 2,000,000', () => {
  fc.assert(
    fc.property(fc.nat(4_000_000), (price) => {
      const isInRange = price >= 100 && price <= 2_000_000;
      expect(priceKrw.safeParse(price.toLocaleString('en-US')).success).toBe(isInRange);
    }),
    { seed: 1, examples: [[99], [100], [2_000_000], [2_000_001]] },
  );
});

test.each([
  ['6', 6],
  ['6정', 6],
  ['999 개', 999],
  ['0', undefined],
  ['1000', undefined],
  ['1.5', undefined],
])('reads the quantity %s as %s', (text, expectedQuantity) => {
  expect(quantity.safeParse(text).data).toBe(expectedQuantity);
});
