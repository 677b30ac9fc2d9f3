import { createTextSchema } from './textSchema';

const schema = createTextSchema(1, 60);

test.each([
  ['a joined emoji', `${'가'.repeat(59)}🐕‍🦺`],
  ['a decomposed syllable', '각'.repeat(60).normalize('NFD')],
])('counts %s as one character', (_description, text) => {
  expect(schema.safeParse(text).success).toBe(true);
});

test.each([
  [`${'가'.repeat(60)}🐕‍🦺`, 'Enter at most 60 characters'],
  ['  ', 'This is required'],
])('rejects "%s"', (text, expectedMessage) => {
  expect(schema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
});
