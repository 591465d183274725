import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useMatchingItems } from '../../hooks/useMatchingItems';
import { useCloseOverlay } from '../../hooks/useOverlay';
import { SPACING } from '../../theme/tokens';
import { TouchableRow } from '../controls/Row';
import { SearchField } from '../controls/SearchField';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { CheckIcon } from '../icons';
import { Sheet } from '../overlays/Sheet';

const MAX_OPTIONS_WITHOUT_FILTER = 7;

export interface Option<Id = string> {
  id: Id;
  title: string;
  subtitle?: string;
  value?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Id> {
  title: string;
  options: Option<Id>[];
  selectedId?: Id | undefined;
  onSelect: (id: Id) => unknown;
  /** Shown above the options. */
  children?: ReactNode;
}

function getOptionText({ title, subtitle = '' }: Option): string {
  return `${title} ${subtitle}`;
}

/** Picks one option and closes. A long list gets a filter field. */
export function OptionSheet<Id extends string>({
  title,
  options,
  selectedId,
  onSelect,
  children,
}: OptionSheetProps<Id>): ReactNode {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const [query, setQuery] = useState('');
  const matchingOptions = useMatchingItems(options, getOptionText, query);

  function selectOption(id: Id): void {
    close();
    onSelect(id);
  }

  return (
    <Sheet title={title}>
      <View style={styles.controls}>
        {children}
        {(options.length > MAX_OPTIONS_WITHOUT_FILTER || query !== '') && (
          <SearchField label={t('picker.filter')} value={query} onChangeText={setQuery} />
        )}
      </View>
      <FlatList
        data={matchingOptions}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        ListEmptyComponent={
          <Text color="onSurfaceVariant" style={styles.emptyMessage}>
            {options.length === 0 ? t('picker.empty') : t('search.noMatches')}
          </Text>
        }
        renderItem={({ item: { id, ...rowProps } }) => (
          <TouchableRow
            {...rowProps}
            role="radio"
            aria-checked={id === selectedId}
            maxLineCount={2}
            trailing={id === selectedId && <Icon icon={CheckIcon} color="primary" />}
            onPress={() => selectOption(id)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.panel, paddingBottom: SPACING.xs },
  emptyMessage: { padding: SPACING.lg, textAlign: 'center' },
});
