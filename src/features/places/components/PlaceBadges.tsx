import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common';

import type { PlaceSummary } from '../types';

const sourceStyles = {
  official: { tone: 'primary', icon: 'shield-checkmark' },
  public: { tone: 'neutral', icon: 'library' },
  report: { tone: 'cream', icon: 'paw' },
} as const;

/** The source badge and the moderation status, as siblings for the parent's row. */
export function PlaceBadges({ place }: { place: PlaceSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {place.sourceBadge && (
        <Badge
          label={t(`places.badges.${place.sourceBadge}`)}
          {...sourceStyles[place.sourceBadge]}
        />
      )}
      <PlaceStatusBadge place={place} />
    </>
  );
}

export function PlaceStatusBadge({
  place: { status },
}: {
  place: PlaceSummary;
}): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'active') return null;
  return (
    <Badge label={t(`places.badges.${status}`)} tone={status === 'pending' ? 'cream' : 'danger'} />
  );
}
