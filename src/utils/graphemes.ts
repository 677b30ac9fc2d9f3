import { countGraphemes as countSegments } from 'unicode-segmenter/grapheme';

/** Counts the characters that a person sees, as the server does: 🐕‍🦺 is one. */
export function countGraphemes(text: string): number {
  return countSegments(text.normalize('NFC'));
}
