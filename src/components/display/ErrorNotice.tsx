import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ErrorMessage } from '../../i18n/errorMessages';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useColors';
import { CircleAlertIcon } from '../icons';
import { Icon } from './Icon';
import { Text } from './Text';

export function ErrorNotice({ title, message }: ErrorMessage): ReactNode {
  const styles = useStyles();
  useAnnouncement(title);

  return (
    <View accessible role="alert" style={styles.notice}>
      <Icon icon={CircleAlertIcon} color="error" />
      <View style={styles.texts}>
        <Text variant="button" color="error">
          {title}
        </Text>
        <Text variant="secondary" color="onSurface">
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.panel,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.errorContainer,
  },
  texts: { flex: 1, gap: 2 },
}));
