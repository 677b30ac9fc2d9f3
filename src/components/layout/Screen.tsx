import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/common';
import { colors, spacing } from '@/constants';

import { Header, type HeaderProps } from './Header';

export type ScreenProps = HeaderProps & {
  children: ReactNode;
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the children handle the keyboard themselves. */
  avoidsKeyboard?: boolean;
  /** Replaces the offline banner's text about cached content. */
  offlineMessage?: string;
};

/** Owns the safe area, header, offline banner, keyboard inset and footer. Adds no gutter. */
export function Screen({
  children,
  header,
  footer,
  avoidsKeyboard = true,
  offlineMessage,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset of a tab root.
  const bottomInset = headerProps.isTabRoot ? 0 : insets.bottom;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View testID="screen" style={[styles.screen, safeAreaStyle]}>
      <KeyboardAvoidingView behavior="padding" enabled={avoidsKeyboard} style={styles.content}>
        {header ?? <Header {...headerProps} />}
        <OfflineBanner message={offlineMessage} style={styles.offlineBanner} />
        <View style={styles.content}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1 },
  offlineBanner: {
    marginHorizontal: spacing.gutter,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
