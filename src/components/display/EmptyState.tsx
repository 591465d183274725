import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import type { IconComponent } from '../icons';
import { ClippingIllustration } from './ClippingIllustration';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  /** Without an icon, the clipping illustration is shown. */
  icon?: IconComponent;
  title: string;
  message: string;
  /** The next steps, usually buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {icon ? <IconTile icon={icon} size={64} /> : <ClippingIllustration />}
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <Text color="onSurfaceVariant" style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    padding: SPACING.gutter,
  },
  title: { marginTop: SPACING.lg, textAlign: 'center' },
  message: { marginTop: SPACING.sm, maxWidth: '100%', textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.lg },
});
