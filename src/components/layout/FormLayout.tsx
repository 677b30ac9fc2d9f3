import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, Button } from '@/components/common';
import { colors, spacing } from '@/constants';

import { Screen, type ScreenProps } from './Screen';
import { scrollContentStyle } from './scrollContentStyle';

type FormLayoutProps = Omit<ScreenProps, 'footer' | 'isTabRoot' | 'avoidsKeyboard'> & {
  submitLabel: string;
  onSubmit: () => void;
  isSubmitting?: boolean;
  isSubmitDisabled?: boolean;
  /** A failure that belongs to no field, shown above the submit button. */
  submitError?: string;
  /** Rendered below the submit button, for example a skip button. */
  secondaryAction?: ReactNode;
};

/** Scrolls the focused field into view and pins the submit button above the keyboard. */
export function FormLayout({
  children,
  submitLabel,
  onSubmit,
  isSubmitting,
  isSubmitDisabled,
  submitError,
  secondaryAction,
  ...screenProps
}: FormLayoutProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen
      offlineMessage={t('components.offlineFormBanner')}
      {...screenProps}
      avoidsKeyboard={false}
    >
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={scrollContentStyle}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={styles.footer}
        >
          {submitError ? <Banner tone="danger" message={submitError} /> : null}
          <Button
            label={submitLabel}
            onPress={onSubmit}
            isBusy={isSubmitting}
            isDisabled={isSubmitDisabled}
          />
          {secondaryAction}
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    backgroundColor: colors.page,
  },
});
