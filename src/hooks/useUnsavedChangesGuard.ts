import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/**
 * Asks before the screen closes with unsaved changes, whether by button, Android back or the iOS swipe.
 * Returns a function that closes the screen without asking.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isCloseAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canClose =
      isCloseAllowedRef.current ||
      (await confirm({
        title: t('unsaved.title'),
        message: t('unsaved.message'),
        confirmLabel: t('unsaved.discard'),
        cancelLabel: t('unsaved.keepEditing'),
        isDestructive: true,
      }));
    if (canClose) navigation.dispatch(data.action);
  });

  return () => {
    isCloseAllowedRef.current = true;
    navigation.goBack();
  };
}
