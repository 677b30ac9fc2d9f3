import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListRow } from '@/components/common';
import { MenuSection } from '@/features/account/components/MenuSection';
import { isListedPlace } from '@/features/places/types';
import { i18n } from '@/locales/i18n';

import type { Shop } from '../queries';
import type { ReportPeriod } from '../reportPeriods';
import { WeeklyReportSection } from './WeeklyReportSection';

type ShopDashboardProps = {
  shop: Shop;
  period: ReportPeriod;
  onChangePeriod: (period: ReportPeriod) => void;
};

// The server stops counting at this number.
const MAX_UNANSWERED_COUNT = 100;

function formatUnansweredCount(count: number): string {
  if (count === 0) return i18n.t('owner.reviews.allAnswered');
  if (count >= MAX_UNANSWERED_COUNT) return i18n.t('owner.dashboard.manyUnanswered', { count });
  return i18n.t('owner.dashboard.unanswered', { count });
}

/** What a verified owner can do. */
export function ShopDashboard({ shop, ...periodProps }: ShopDashboardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { place, unansweredReviewCount } = shop;
  const params = { placeId: place.id };
  return (
    <>
      {!isListedPlace(place) && <Banner tone="danger" message={t('owner.dashboard.closed')} />}
      <MenuSection title={t('owner.dashboard.manage')}>
        {isListedPlace(place) && (
          <ListRow
            icon="create"
            title={t('owner.edit.title')}
            description={t('owner.dashboard.editDescription')}
            onPress={() => navigation.navigate('EditShop', params)}
          />
        )}
        <ListRow
          icon="chatbubble-ellipses"
          title={t('owner.reviews.title')}
          description={formatUnansweredCount(unansweredReviewCount)}
          onPress={() => navigation.navigate('ShopReviews', params)}
        />
      </MenuSection>
      <WeeklyReportSection placeId={place.id} {...periodProps} />
    </>
  );
}
