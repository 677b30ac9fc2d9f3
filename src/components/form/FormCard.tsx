import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/common';
import { spacing } from '@/constants';

type FormCardProps = { title?: string; description?: string; children: ReactNode };

export function FormCard({ title, description, children }: FormCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {title ? (
        <View>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          {description ? (
            <Text variant="bodySmall" color="textSecondary">
              {description}
            </Text>
          ) : null}
        </View>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
