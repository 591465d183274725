import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasOverlay } from '../../hooks/useOverlay';
import { CONTENT_COLUMN, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useColors';
import { Toast } from '../overlays/Toast';

export interface ScreenProps {
  header?: ReactNode;
  floatingButton?: ReactNode;
  /** A bar of main actions, which stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** While an overlay is open, it shows the toast instead. */
function ScreenToast(): ReactNode {
  const isFocused = useIsFocused();
  const hasOverlay = useHasOverlay();
  return isFocused && !hasOverlay && <Toast />;
}

/** The frame of every screen. It handles the safe areas and stacks the toast above the buttons and the tabs. */
export function Screen({ header, floatingButton, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const bottomInset = tabBarHeight === undefined ? bottom : 0;
  const keyboardOffset = { opened: tabBarHeight ?? bottom };

  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={[styles.column, { marginBottom: footer ? 0 : bottomInset }]}>
        {header}
        <View style={styles.body}>{children}</View>
        <KeyboardStickyView offset={keyboardOffset} pointerEvents="box-none" style={styles.floatingLayer}>
          <ScreenToast />
          {floatingButton}
        </KeyboardStickyView>
      </View>
      {footer ? (
        <KeyboardStickyView offset={keyboardOffset} style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={styles.footerContent}>{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { ...CONTENT_COLUMN, flex: 1 },
  body: { flex: 1 },
  floatingLayer: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  footer: { borderTopWidth: 1, borderColor: colors.outlineVariant, backgroundColor: colors.surface },
  footerContent: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
}));
