import { appendParticle } from './koreanParticles';

test.each([
  ['코코', '과/와', '코코와'],
  ['별', '과/와', '별과'],
  ['별', '으로/로', '별로'],
  ['공원', '으로/로', '공원으로'],
  ['밤♥', '이/가', '밤♥이'],
  ['멍멍3', '을/를', '멍멍3을'],
  ['Koko', '은/는', 'Koko는'],
] as const)('appends to %s the matching form of %s', (word, pair, expected) => {
  expect(appendParticle(word, pair)).toBe(expected);
});
