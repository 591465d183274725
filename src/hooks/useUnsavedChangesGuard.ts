import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseScreen } from './useCloseScreen';
import { useConfirm } from './useConfirm';
import { useCloseOverlay } from './useOverlay';

function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('unsaved.title'),
      message: t('unsaved.message'),
      confirmLabel: t('unsaved.discard'),
      cancelLabel: t('unsaved.keepEditing'),
      isDestructive: true,
    });
}

/**
 * Asks before the screen closes with unsaved changes, whether by button, Android back or the iOS swipe.
 * Returns a function that closes the screen without asking.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const confirmDiscard = useConfirmDiscard();
  const isCloseAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isCloseAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isCloseAllowedRef.current = true;
    closeScreen();
  };
}

/** Returns a function that closes the current sheet or dialog, and asks first if it has unsaved changes. */
export function useGuardedOverlayClose(hasUnsavedChanges: boolean): () => Promise<void> {
  const close = useCloseOverlay();
  const confirmDiscard = useConfirmDiscard();
  return async () => {
    if (!hasUnsavedChanges || (await confirmDiscard())) close();
  };
}
