import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmDialog } from '@/components/modal';

/**
 * Asks before the screen is removed (header back, swipe or Android back) while
 * `hasUnsavedChanges` is true. Call `disableGuard` after a successful save, before navigating.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): { disableGuard: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmDialog();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isDisabledRef.current ||
      (await requestConfirmation({
        title: t('components.discardTitle'),
        message: t('components.discardMessage'),
        confirmLabel: t('components.discard'),
        cancelLabel: t('components.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  function disableGuard(): void {
    isDisabledRef.current = true;
  }

  return { disableGuard };
}
