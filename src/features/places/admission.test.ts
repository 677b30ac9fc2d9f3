import { buildDog } from '@tests/careFixtures';
import { buildAdmissionTable, buildPlaceSummary } from '@tests/places';

import { summarizeAdmission } from './admission';

const dog = buildDog();

test('a pending report is unknown, whatever policy it states', () => {
  const place = buildPlaceSummary({ status: 'pending', admission: buildAdmissionTable('allowed') });

  expect(summarizeAdmission(place, dog)).toMatchObject({
    status: 'unknown',
    title: 'Not confirmed yet',
  });
});

test('a place that has closed down admits no dog', () => {
  const place = buildPlaceSummary({ status: 'closed', admission: buildAdmissionTable('allowed') });

  expect(summarizeAdmission(place, dog).status).toBe('not_allowed');
});

test('a place that refuses every size says so without a dog', () => {
  const place = buildPlaceSummary({ allowsSmall: false, allowsMedium: false, allowsLarge: false });

  expect(summarizeAdmission(place, undefined).title).toBe('Does not admit dogs');
});

test('a refusal does not also call the size limit unknown', () => {
  const place = buildPlaceSummary({
    allowsLarge: false,
    admission: buildAdmissionTable('not_allowed'),
  });

  expect(summarizeAdmission(place, buildDog({ size: 'large' })).reason).toBe('Large: not admitted');
});

test('without a dog, a place that admits every size is allowed', () => {
  const place = buildPlaceSummary({ admission: buildAdmissionTable('allowed') });

  expect(summarizeAdmission(place, undefined).status).toBe('allowed');
});

test('without a dog, a place that refuses one size is unknown', () => {
  const admission = {
    ...buildAdmissionTable('allowed'),
    large: buildAdmissionTable('not_allowed').large,
  };
  const place = buildPlaceSummary({ allowsSmall: true, allowsMedium: true, admission });

  expect(summarizeAdmission(place, undefined)).toMatchObject({
    status: 'unknown',
    title: 'Admits dogs of some sizes',
  });
});
