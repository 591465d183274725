import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Modal } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCloseOverlay } from '../../hooks/useOverlay';
import { useVisibleHeight } from '../../hooks/useVisibleHeight';
import { CONTENT_COLUMN, MOTION_DURATION_MS, RADIUS, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useColors';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { XIcon } from '../icons';

interface SheetProps {
  title: string;
  /** Replaces closing at once. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** A bottom sheet, for `openOverlay`. Android back and a tap on the backdrop close it. */
export function Sheet({ title, onDismiss, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const close = useCloseOverlay();
  const { bottom } = useSafeAreaInsets();
  const width = Math.min(useSafeAreaFrame().width, CONTENT_COLUMN.maxWidth);
  const maxHeight = useVisibleHeight() - SPACING.xl;
  return (
    <Modal
      visible
      onDismiss={onDismiss ?? close}
      overlayAccessibilityLabel={t('common.dismiss')}
      style={styles.wrapper}
      contentContainerStyle={{ width }}
    >
      <Animated.View
        role="dialog"
        entering={FadeInDown.duration(MOTION_DURATION_MS)}
        style={[styles.sheet, { paddingBottom: bottom + SPACING.sm, maxHeight }]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="header" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon={XIcon}
            color="onSurfaceVariant"
            label={t('common.close')}
            onPress={onDismiss ?? close}
          />
        </View>
        {children}
      </Animated.View>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  wrapper: { alignItems: 'center', justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    paddingHorizontal: 2,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.panel,
    paddingRight: 2,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
}));
