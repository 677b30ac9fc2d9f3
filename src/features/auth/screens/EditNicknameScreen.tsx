import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NicknameForm } from '../components/NicknameForm';

export function EditNicknameScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <NicknameForm
      title={t('auth.nickname.edit')}
      submitLabel={t('common.save')}
      onSaved={navigation.goBack}
    />
  );
}
