import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';
import type { IconComponent } from '../icons';
import { Panel } from './Panel';

interface ActionPanelProps {
  icon: IconComponent;
  title: string;
  message: string;
  /** The controls below the explanation. */
  children?: ReactNode;
}

/** A panel that explains one subject, and holds the controls for it. */
export function ActionPanel({ icon, title, message, children }: ActionPanelProps): ReactNode {
  return (
    <Panel style={styles.panel}>
      <View style={styles.heading}>
        <IconTile icon={icon} size={36} />
        <Text role="heading" variant="rowTitle" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="onSurfaceVariant">{message}</Text>
      {children !== undefined && <View style={styles.controls}>{children}</View>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.stack, padding: SPACING.gutter },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  controls: { gap: SPACING.sm, marginTop: SPACING.xs },
});
