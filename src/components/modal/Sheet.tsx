import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text } from '@/components/common';
import { colors, radii, spacing } from '@/constants';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { useSheetRegistration } from './SheetProvider';
import { useAndroidBack } from './useAndroidBack';

export type SheetProps = {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
  /** Pinned under content that can be taller than the screen. */
  footer?: ReactNode;
};

/**
 * A modal bottom sheet sized to its content. The children render in `ModalProvider`'s portal,
 * so they receive the screen's route and form context through props.
 */
export function Sheet({ isVisible, ...sheetProps }: SheetProps): ReactElement | null {
  return isVisible ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({
  onClose,
  title,
  children,
  footer,
}: Omit<SheetProps, 'isVisible'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const modalRef = useRef<BottomSheetModal>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + spacing.lg;
  const navigation = use(NavigationContext);
  useSheetRegistration();
  useAnnouncement(title);
  useAndroidBack(true, onClose);
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);
  // A link or a notification can open another screen, which the sheet would cover.
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  function handleDismiss(): void {
    // Unmounting also dismisses the modal, after its exit animation; the ref is null by then.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      onDismiss={handleDismiss}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal={!footer}
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: footer ? footerHeight : paddingBottom }]}
        >
          <View style={styles.titleRow}>
            <Text role="heading" variant="cardTitle" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('common.close')}
              color="textSecondary"
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          // The sheet is sized to the scroll view's content, so the footer overlaps its padding.
          style={[styles.footer, { marginTop: -footerHeight, paddingBottom }]}
        >
          {footer}
        </View>
      ) : null}
    </BottomSheetModal>
  );
}

// The library's own background and handle are screen-reader stops with English labels.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactElement {
  return <View style={styles.handle} />;
}

function Backdrop(backdropProps: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[backdropProps.style, styles.backdrop]}
    />
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginVertical: 10,
    borderRadius: radii.full,
    backgroundColor: colors.controlBorder,
  },
  backdrop: { backgroundColor: colors.backdrop },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.page,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1 },
});
