import { buildPlaceSummary } from '@tests/places';

import { formatAdmittedSizes, formatIndoorAndLeash } from './conditions';

test('only the sizes that reviews supplied are attributed to reviews', () => {
  const place = buildPlaceSummary({
    allowsSmall: true,
    allowsLarge: true,
    conditionsFromReviews: ['allowsLarge'],
  });

  expect(formatAdmittedSizes(place)).toBe('Small dogs · Large dogs (from reviews)');
});

test('a stated indoor policy is not attributed to reviews', () => {
  const place = buildPlaceSummary({
    indoor: true,
    leashRequired: true,
    conditionsFromReviews: ['leashRequired'],
  });

  expect(formatIndoorAndLeash(place)).toBe('Indoor OK · Leash required (from reviews)');
});
