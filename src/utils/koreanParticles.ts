/** Each pair is the form after a final consonant, then the form after a vowel. */
export const particlePairs = ['이/가', '은/는', '을/를', '과/와', '으로/로'] as const;
type ParticlePair = (typeof particlePairs)[number];

const FIRST_SYLLABLE = 0xac00;
const LAST_SYLLABLE = 0xd7a3;
const FINAL_CONSONANT_COUNT = 28;
const FINAL_RIEUL_INDEX = 8;
const DIGIT_READINGS = '영일이삼사오육칠팔구';

/** Returns the index of the final consonant of `word`, or 0 for a vowel or a non-Korean ending. */
function getFinalConsonantIndex(word: string): number {
  const reading = word
    .normalize('NFC')
    .replace(/[^\p{L}\d]/gu, '')
    .replace(/\d$/, (digit) => DIGIT_READINGS.charAt(Number(digit)));
  const codePoint = reading.charCodeAt(reading.length - 1);
  const isSyllable = codePoint >= FIRST_SYLLABLE && codePoint <= LAST_SYLLABLE;
  return isSyllable ? (codePoint - FIRST_SYLLABLE) % FINAL_CONSONANT_COUNT : 0;
}

/** Appends the form of `pair` that fits the last syllable of `word`: 코코와, 별과. */
export function appendParticle(word: string, pair: ParticlePair): string {
  const [afterConsonant, afterVowel] = pair.split('/');
  const finalIndex = getFinalConsonantIndex(word);
  const takesVowelForm =
    finalIndex === 0 || (pair === '으로/로' && finalIndex === FINAL_RIEUL_INDEX);
  return `${word}${takesVowelForm ? afterVowel : afterConsonant}`;
}
