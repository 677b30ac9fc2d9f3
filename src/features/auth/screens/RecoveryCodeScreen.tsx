import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecoveryCodeForm } from '../components/RecoveryCodeForm';

export function RecoveryCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RecoveryCodeForm
      title={t('auth.recoveryCode.title')}
      heading={t('auth.recoveryCode.heading')}
      confirmLabel={t('auth.recoveryCode.confirm')}
      onConfirm={navigation.goBack}
    />
  );
}
