const WHOLE_NUMBER_PATTERN = /^₩?(\d{1,3}(?:,\d{3})+|\d+)(?:원|won|krw)?$/i;

/** Reads "15000", "15,000", "₩15,000" or "15000원". Returns null for anything else, such as "1.5". */
export function parseWholeNumber(text: string): number | null {
  const digits = WHOLE_NUMBER_PATTERN.exec(text.normalize('NFKC').replace(/\s/g, ''))?.[1];
  return digits === undefined ? null : Number(digits.replaceAll(',', ''));
}
