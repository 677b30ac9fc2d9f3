import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary, SkeletonList, StateMessage } from '@/components/common';
import { ScrollScreen } from '@/components/layout';

import { ClaimStatusCard } from '../components/ClaimStatusCard';
import { OwnerBenefits } from '../components/OwnerBenefits';
import { ShopCard } from '../components/ShopCard';
import { ShopDashboard } from '../components/ShopDashboard';
import { ShopMenu } from '../components/ShopMenu';
import { refreshShops, useShopsQuery } from '../queries';
import type { ReportPeriod } from '../reportPeriods';

type ShopParams = { placeId: string; period?: ReportPeriod };

export function ShopScreen({ route }: StaticScreenProps<ShopParams>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { placeId, period = 'recent' } = route.params;
  const shopsQuery = useShopsQuery();
  const shop = shopsQuery.data?.items.find(({ place }) => place.id === placeId);
  const skeleton = <SkeletonList shape="card" count={3} />;

  function renderShop(): ReactElement {
    if (!shop) {
      // The cached list can be older than a claim that was just submitted.
      if (shopsQuery.isFetching) return skeleton;
      const action = { label: t('owner.shops.title'), onPress: () => navigation.navigate('Shops') };
      return <StateMessage title={t('owner.dashboard.missing')} action={action} />;
    }
    return (
      <>
        <ShopCard shop={shop} onPress={() => navigation.navigate('PlaceDetail', { placeId })} />
        <ClaimStatusCard shop={shop} />
        {shop.claim.status === 'pending' && <OwnerBenefits />}
        {shop.claim.status === 'approved' && (
          <ShopDashboard
            shop={shop}
            period={period}
            onChangePeriod={(value) =>
              navigation.dispatch(CommonActions.setParams({ period: value }))
            }
          />
        )}
      </>
    );
  }

  return (
    <ScrollScreen
      title={t('owner.dashboard.title')}
      headerRight={shop && <ShopMenu shop={shop} />}
      onRefresh={refreshShops}
    >
      <QueryBoundary
        query={shopsQuery}
        skeleton={skeleton}
        errorTitle={t('owner.shops.loadFailed')}
      >
        {renderShop}
      </QueryBoundary>
    </ScrollScreen>
  );
}
