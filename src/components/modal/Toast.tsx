import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageOptions,
} from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text, Touchable, type LabeledAction } from '@/components/common';
import { colors, radii, shadows, sizes, spacing } from '@/constants';
import { getErrorMessage } from '@/services/api/errors';

const DEFAULT_DURATION_MS = 2500;
const EXTENDED_DURATION_MS = 5000;

type ToastOptions = { isError?: boolean; action?: LabeledAction };
type ToastMessage = MessageOptions & ToastOptions;

export function showToast(message: string, options: ToastOptions = {}): void {
  const toastMessage: ToastMessage = { message, ...options };
  showMessage(toastMessage);
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { isError: true });
}

export function ToastHost(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <FlashMessage
      position="top"
      animated={!isMotionReduced}
      autoHide={false}
      accessible={false}
      MessageComponent={Toast}
    />
  );
}

function Toast({ message: toast }: { message: ToastMessage }): ReactElement {
  const insets = useSafeAreaInsets();
  const { message, isError, action } = toast;

  // The library's own timer keeps running after the host unmounts.
  useEffect(() => {
    const durationMs = toast.action || toast.isError ? EXTENDED_DURATION_MS : DEFAULT_DURATION_MS;
    const timer = setTimeout(hideMessage, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    hideMessage();
    action?.onPress();
  }

  return (
    <Pressable
      accessible={false}
      onPress={() => hideMessage()}
      style={[styles.toast, { marginTop: insets.top + spacing.sm }]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'star' : 'primaryFill'}
      />
      <Text
        role="alert"
        variant="bodySmall"
        weight="medium"
        color="onPrimary"
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text variant="button" color="primaryFill">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.buttonMedium,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    ...shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { alignItems: 'center', justifyContent: 'center' },
});
