import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components/common';
import { colors, radii, spacing } from '@/constants';

export type ConfirmationOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type ConfirmDialogProps = ConfirmationOptions & { onResult: (isConfirmed: boolean) => void };

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onResult,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onResult(false)}
    >
      <View style={styles.backdrop}>
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={() => onResult(false)}
          style={styles.dialog}
        >
          <ScrollView style={styles.scroll} contentContainerStyle={styles.texts}>
            <Text role="heading" variant="cardTitle" align="center">
              {title}
            </Text>
            {message ? (
              <Text variant="bodySmall" color="textSecondary" align="center">
                {message}
              </Text>
            ) : null}
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              size="medium"
              onPress={() => onResult(false)}
              style={styles.button}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              size="medium"
              onPress={() => onResult(true)}
              style={styles.button}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '80%',
    gap: spacing.xl,
    padding: spacing.gutter,
    borderRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  scroll: { flexGrow: 0 },
  texts: { gap: spacing.sm, paddingTop: spacing.md },
  // Labels that do not fit side by side stack, with the confirm button on top.
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '48%', paddingHorizontal: spacing.sm },
});
