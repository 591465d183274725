import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { undoWrite } from '../../store/write';
import { RADIUS, SPACING } from '../../theme/tokens';
import { TYPOGRAPHY } from '../../theme/typography';
import { Text } from '../display/Text';
import { ActiveToastContext } from './ToastProvider';

export function Toast(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tryOperation = useFailureToast();
  const toast = useContext(ActiveToastContext);
  const write = toast?.undoableWrite;
  const isLatestWrite = useAppSelector((state) => state.library === write?.after);
  if (!toast) return null;

  const action = write && {
    label: t('common.undo'),
    labelStyle: styles.actionLabel,
    onPress: () => void tryOperation('save', dispatch(undoWrite(write))),
  };
  return (
    <Snackbar
      visible
      duration={Infinity}
      // ToastProvider announces the message, once and on both platforms.
      accessibilityLiveRegion="none"
      onDismiss={toast.dismiss}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
      {...(action && isLatestWrite && { action })}
    >
      <Text color="inverseOnSurface" numberOfLines={4}>
        {toast.message}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0 },
  snackbar: { margin: SPACING.md, borderRadius: RADIUS.panel },
  actionLabel: { ...TYPOGRAPHY.button, marginVertical: SPACING.md },
});
