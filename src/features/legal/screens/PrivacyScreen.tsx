import type { ReactElement } from 'react';

import { LegalDocument } from '../components/LegalDocument';

export function PrivacyScreen(): ReactElement {
  return <LegalDocument name="privacy" />;
}
