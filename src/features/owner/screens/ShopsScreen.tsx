import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, QueryBoundary, SkeletonList, StateMessage } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { MenuSection } from '@/features/account/components/MenuSection';
import { PointPicker } from '@/features/map/components/PointPicker';

import { OwnerBenefits } from '../components/OwnerBenefits';
import { ShopCard } from '../components/ShopCard';
import { refreshShops, useShopsQuery } from '../queries';

function AddShopSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPickingPoint, setIsPickingPoint] = useState(false);
  return (
    <MenuSection title={t('owner.shops.add')}>
      <ListRow
        icon="search"
        title={t('owner.shops.find')}
        description={t('owner.shops.findDescription')}
        onPress={() => navigation.navigate('Search')}
      />
      <ListRow
        icon="add-circle"
        title={t('owner.shops.register')}
        description={t('owner.shops.registerDescription')}
        onPress={() => setIsPickingPoint(true)}
      />
      {isPickingPoint && (
        <PointPicker
          title={t('owner.register.pickPoint')}
          onConfirm={(coordinate) => {
            setIsPickingPoint(false);
            navigation.navigate('RegisterShop', coordinate);
          }}
          onCancel={() => setIsPickingPoint(false)}
        />
      )}
    </MenuSection>
  );
}

export function ShopsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shopsQuery = useShopsQuery();
  return (
    <ScrollScreen title={t('owner.shops.title')} onRefresh={refreshShops}>
      <QueryBoundary
        query={shopsQuery}
        skeleton={<SkeletonList shape="card" count={2} />}
        errorTitle={t('owner.shops.loadFailed')}
      >
        {({ items: shops }) => (
          <>
            {shops.length === 0 && (
              <StateMessage
                title={t('owner.shops.empty')}
                description={t('owner.shops.emptyDescription')}
                isCompact
              />
            )}
            {shops.map((shop) => (
              <ShopCard
                key={shop.place.id}
                shop={shop}
                onPress={() => navigation.navigate('Shop', { placeId: shop.place.id })}
              />
            ))}
            <AddShopSection />
            {shops.length === 0 && <OwnerBenefits />}
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
}
