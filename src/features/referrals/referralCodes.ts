const REFERRAL_CODE_PATTERN = /^[A-Z0-9]{8}$/;

export function createReferralLink(code: string): string {
  return `sallang://referral/${code}`;
}

/** Reads a typed code in any case, width or spacing, or the link in a URL or a pasted message. */
export function parseReferralCode(text: string): string | null {
  const normalizedText = text.normalize('NFKC');
  const linkedCode = /\/referral\/([a-z0-9]+)/i.exec(normalizedText)?.[1];
  const code = (linkedCode ?? normalizedText).replace(/[\s-]/g, '').toUpperCase();
  return REFERRAL_CODE_PATTERN.test(code) ? code : null;
}
