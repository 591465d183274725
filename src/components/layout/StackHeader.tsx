import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from '../../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { ArrowLeftIcon, XIcon } from '../icons';

interface StackHeaderProps {
  title?: string;
  /** Replaces the back arrow with a close button. */
  onClose?: () => void;
  /** The buttons at the end of the header. */
  children?: ReactNode;
}

export function StackHeader({ title, onClose, children }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onClose ? (
          <IconButton icon={XIcon} label={t('common.close')} onPress={onClose} />
        ) : (
          <IconButton icon={ArrowLeftIcon} label={t('common.back')} onPress={navigation.goBack} />
        )}
      </View>
      {title !== undefined && (
        <Text
          role="heading"
          variant="header"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.actions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.header,
    paddingHorizontal: SPACING.sm,
  },
  side: { flex: 1, flexDirection: 'row', minWidth: SIZE.touchTarget },
  actions: { justifyContent: 'flex-end' },
  title: { maxWidth: '62%' },
});
