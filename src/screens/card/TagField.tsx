import without from 'lodash/without';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { PlusIcon, XIcon } from '../../components/icons';
import { LabelPicker } from '../../components/pickers/LabelPicker';
import { useOpenOverlay } from '../../hooks/useOverlay';
import { SPACING } from '../../theme/tokens';

interface TagFieldProps {
  names: string[];
  onChange: (names: string[]) => void;
}

export function TagField({ names, onChange }: TagFieldProps): ReactNode {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  return (
    <View style={styles.chips}>
      {names.map((name) => (
        <Chip
          key={name}
          isSelected
          label={name}
          accessibilityLabel={t('card.removeTag', { name })}
          trailingIcon={XIcon}
          onPress={() => onChange(without(names, name))}
        />
      ))}
      <Chip
        leadingIcon={PlusIcon}
        color="primary"
        label={t('filters.tag')}
        accessibilityLabel={t('card.addTag')}
        onPress={() => openOverlay(<LabelPicker kind="tags" initialNames={names} onDone={onChange} />)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm } });
