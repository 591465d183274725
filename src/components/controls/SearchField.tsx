import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useColors';
import { Icon } from '../display/Icon';
import { SearchIcon, XIcon } from '../icons';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon icon={SearchIcon} />
      <View style={styles.input}>
        <TextInput
          placeholder={props.label}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          {...props}
        />
      </View>
      {props.value !== '' && (
        <IconButton
          icon={XIcon}
          color="onSurfaceVariant"
          label={t('common.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingLeft: SPACING.panel,
    paddingRight: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, marginHorizontal: SPACING.sm },
}));
