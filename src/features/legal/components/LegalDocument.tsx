import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { spacing } from '@/constants';

import { OperatorCard } from './OperatorCard';

export function LegalDocument({ name }: { name: 'terms' | 'privacy' }): ReactElement {
  const { t } = useTranslation();
  const sections = t(`legal.${name}.sections`, { returnObjects: true });
  return (
    <ScrollScreen title={t(`legal.${name}.title`)}>
      <Card tone="cream">
        <Text weight="medium">{t(`legal.${name}.summary`)}</Text>
      </Card>
      {Object.values(sections).map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <Text role="heading" variant="cardTitle">
            {heading}
          </Text>
          <Text color="textSecondary">{body}</Text>
        </View>
      ))}
      <OperatorCard />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginTop: spacing.sm },
});
