import type { ReactElement } from 'react';

import { LegalDocument } from '../components/LegalDocument';

export function TermsScreen(): ReactElement {
  return <LegalDocument name="terms" />;
}
