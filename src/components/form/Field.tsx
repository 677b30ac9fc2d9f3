import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common';
import { spacing } from '@/constants';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export type FieldProps = { label: string; hint?: string; error?: string; isOptional?: boolean };

type FieldLayoutProps = FieldProps & { children: ReactNode; counter?: ReactNode };

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  isOptional = false,
  counter,
  children,
}: FieldLayoutProps): ReactElement {
  const { t } = useTranslation();
  const message = error || hint;
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {isOptional && (
          <Text variant="caption" color="textSecondary">
            {t('components.optional')}
          </Text>
        )}
      </View>
      {children}
      {message || counter ? (
        <View style={styles.messageRow}>
          <Text
            role={error ? 'alert' : undefined}
            aria-live={error ? undefined : 'polite'}
            variant="caption"
            color={error ? 'danger' : 'textSecondary'}
            style={styles.message}
          >
            {message}
          </Text>
          {counter}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  messageRow: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
