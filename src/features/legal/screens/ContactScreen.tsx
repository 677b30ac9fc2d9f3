import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { StepIntroduction } from '@/features/auth/components/StepIntroduction';

import { OperatorCard } from '../components/OperatorCard';

export function ContactScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('legal.contact.title')}>
      <StepIntroduction
        icon="mail"
        title={t('legal.contact.heading')}
        description={t('legal.contact.description')}
      />
      <OperatorCard />
      <Banner icon="lock-closed" message={t('legal.contact.warning')} />
    </ScrollScreen>
  );
}
