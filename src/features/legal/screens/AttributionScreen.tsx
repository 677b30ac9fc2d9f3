import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Card, Icon, ListRow, Text } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { showErrorToast } from '@/components/modal';

const SOURCES = [
  { key: 'mfds', icon: 'restaurant', url: 'https://www.foodsafetykorea.go.kr' },
  { key: 'kcisa', icon: 'cafe', url: 'https://www.data.go.kr/data/15111389/fileData.do' },
  { key: 'permits', icon: 'location', url: 'https://www.data.go.kr' },
  { key: 'regions', icon: 'shapes', url: 'https://github.com/vuski/admdongkor' },
  { key: 'stations', icon: 'train', url: 'https://www.kr.or.kr' },
  { key: 'openStreetMap', icon: 'map', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'kma', icon: 'partly-sunny', url: 'https://www.weather.go.kr' },
  { key: 'openMeteo', icon: 'earth', url: 'https://open-meteo.com' },
  { key: 'font', icon: 'text', url: 'https://fonts.google.com/noto/specimen/Noto+Sans+KR' },
] as const;

export function AttributionScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('legal.attribution.title')}>
      <Text color="textSecondary">{t('legal.attribution.summary')}</Text>
      <Card>
        {SOURCES.map(({ key, icon, url }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`legal.attribution.sources.${key}.name`)}
            description={t(`legal.attribution.sources.${key}.credit`)}
            trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
            onPress={() => Linking.openURL(url).catch(showErrorToast)}
          />
        ))}
      </Card>
    </ScrollScreen>
  );
}
