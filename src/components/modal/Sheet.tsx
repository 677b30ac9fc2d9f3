import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text } from '@/components/common';
import { colors, radii, spacing } from '@/constants';

import { useAndroidBack } from './useAndroidBack';

export type SheetProps = {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
};

/**
 * A modal bottom sheet sized to its content. The children render in `ModalProvider`'s portal,
 * so they receive the screen's route and form context through props.
 */
export function Sheet({ isVisible, ...sheetProps }: SheetProps): ReactElement | null {
  return isVisible ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({ onClose, title, children }: Omit<SheetProps, 'isVisible'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const modalRef = useRef<BottomSheetModal>(null);
  useAndroidBack(true, onClose);
  useEffect(() => modalRef.current?.present(), []);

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
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { paddingBottom: Math.max(insets.bottom, keyboardHeight) + spacing.lg },
          ]}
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
    </BottomSheetModal>
  );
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
  background: { borderRadius: radii.sheet, backgroundColor: colors.page },
  handle: { width: 44, height: 5, backgroundColor: colors.controlBorder },
  backdrop: { backgroundColor: colors.backdrop },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1 },
});
