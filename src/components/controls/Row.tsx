import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { SIZE, SPACING } from '../../theme/tokens';
import type { TextVariant } from '../../theme/typography';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  /** For titles that the reader wrote, which can be very long. */
  maxLineCount?: number;
  subtitle?: string | undefined;
  /** Secondary text at the end of the row. It moves below the title if both do not fit. */
  value?: string | undefined;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The layout of a row in a list, a section or a sheet. */
export function Row({
  title,
  titleVariant = 'body',
  titleColor = 'onSurface',
  maxLineCount,
  subtitle,
  value,
  leading,
  trailing,
}: RowProps): ReactNode {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant={titleVariant} color={titleColor} numberOfLines={maxLineCount}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={maxLineCount}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? <Text variant="secondary">{value}</Text> : null}
      </View>
      {trailing}
    </View>
  );
}

type TouchableRowProps = RowProps &
  Pick<ComponentProps<typeof Touchable>, 'onPress' | 'role' | 'aria-checked' | 'aria-expanded'>;

export function TouchableRow({
  onPress,
  role = 'button',
  'aria-checked': isChecked,
  'aria-expanded': isExpanded,
  ...rowProps
}: TouchableRowProps): ReactNode {
  const label = [rowProps.title, rowProps.subtitle, rowProps.value].filter(Boolean).join(', ');
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      aria-expanded={isExpanded}
      onPress={onPress}
    >
      <Row {...rowProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.row,
    paddingHorizontal: SPACING.panel,
    paddingVertical: 11,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  texts: { flexShrink: 1 },
});
