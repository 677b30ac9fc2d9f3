import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type IconName } from '@/components/common';
import { MenuSection } from '@/features/account/components/MenuSection';

const BENEFITS = [
  ['badge', 'check-decagram'],
  ['editing', 'create'],
  ['replies', 'chatbubble-ellipses'],
  ['report', 'bar-chart'],
] as const satisfies readonly (readonly [string, IconName])[];

export function OwnerBenefits(): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuSection title={t('owner.benefits.title')}>
      {BENEFITS.map(([benefit, icon]) => (
        <ListRow key={benefit} icon={icon} title={t(`owner.benefits.${benefit}`)} />
      ))}
    </MenuSection>
  );
}
