export const INVITE_CODE_LENGTH = 6;

export function createInviteLink(code: string): string {
  return `sallang://join/${code}`;
}

/** Reads a typed code in any case, width or spacing, or the link in a pasted invitation. */
export function parseInviteCode(text: string): string | null {
  const normalizedText = text.normalize('NFKC');
  const linkedCode = /sallang:\/\/join\/([a-z0-9]+)/i.exec(normalizedText)?.[1];
  const code = (linkedCode ?? normalizedText).replace(/[\s-]/g, '').toUpperCase();
  return code.length === INVITE_CODE_LENGTH && /^[A-Z0-9]+$/.test(code) ? code : null;
}
