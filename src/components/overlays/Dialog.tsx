import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useCloseOverlay } from '../../hooks/useOverlay';
import { useVisibleHeight } from '../../hooks/useVisibleHeight';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { ButtonProps } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { Text } from '../display/Text';

const MAX_WIDTH = 350;

interface DialogProps {
  title: string;
  confirmButton: ButtonProps;
  cancelLabel?: string | undefined;
  /** Replaces closing at once, for a tap on the backdrop and for Android back. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** A dialog with Cancel and one main button, for `openOverlay`. */
export function Dialog({ title, confirmButton, cancelLabel, onDismiss, children }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const maxHeight = useVisibleHeight() - SPACING.xl;
  const width = Math.min(useSafeAreaFrame().width - SPACING.xl, MAX_WIDTH);
  return (
    <PaperDialog visible onDismiss={onDismiss ?? close} style={styles.dialog}>
      <View role="dialog" style={[styles.body, { width, maxHeight }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" variant="header">
            {title}
          </Text>
          {children}
        </ScrollView>
        <ButtonRow
          secondary={{ label: cancelLabel ?? t('common.cancel'), onPress: close }}
          primary={confirmButton}
        />
      </View>
    </PaperDialog>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', marginHorizontal: 0, marginVertical: 0, borderRadius: RADIUS.sheet },
  body: { gap: 20, marginTop: 0, padding: 20 },
  content: { gap: SPACING.md },
});
