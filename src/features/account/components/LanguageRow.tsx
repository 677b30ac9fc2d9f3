import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import { ActionSheet } from '@/components/modal';
import { languages } from '@/locales/i18n';
import { getLanguagePreference, saveLanguagePreference } from '@/locales/languagePreference';

const PREFERENCES = ['device', ...languages] as const;

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const currentPreference = getLanguagePreference();
  return (
    <>
      <ListRow
        icon="language"
        title={t('account.language')}
        value={t(`account.languages.${currentPreference}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('account.language')}
        actions={PREFERENCES.map((preference) => ({
          label: t(`account.languages.${preference}`),
          isSelected: preference === currentPreference,
          onPress: () => void saveLanguagePreference(preference),
        }))}
      />
    </>
  );
}
