import union from 'lodash/union';
import xor from 'lodash/xor';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { collapseWhitespace, normalizeText } from '../../domain/text';
import type { LabelKind } from '../../domain/types';
import { validateLabelName } from '../../domain/validation';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useMatchingItems } from '../../hooks/useMatchingItems';
import { useCloseOverlay } from '../../hooks/useOverlay';
import { useGuardedOverlayClose } from '../../hooks/useUnsavedChangesGuard';
import { useAppSelector } from '../../store/hooks';
import { selectLabelUsage } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';
import { Button } from '../controls/Button';
import { CheckMark } from '../controls/CheckMark';
import { FieldErrorText } from '../controls/FieldErrorText';
import { TouchableRow } from '../controls/Row';
import { SearchField } from '../controls/SearchField';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { PlusIcon } from '../icons';
import { Sheet } from '../overlays/Sheet';

interface LabelPickerProps {
  kind: LabelKind;
  initialNames: string[];
  /** Receives names, some of which may be new. The sheet stays open if this resolves to false. */
  onDone: (names: string[]) => Promise<boolean> | void;
}

/** Picks several tags or topics. Its field filters the list, or names a new one. It stores nothing itself. */
export function LabelPicker({ kind, initialNames, onDone }: LabelPickerProps): ReactNode {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const labels = useAppSelector((state) => selectLabelUsage(state, kind));
  const [query, setQuery] = useState('');
  const [selectedNames, setSelectedNames] = useState(initialNames);
  const [pinnedNames, setPinnedNames] = useState(initialNames);
  const dismiss = useGuardedOverlayClose(xor(selectedNames, initialNames).length > 0);

  const names = useMemo(
    () =>
      union(
        pinnedNames,
        labels.map((label) => label.name),
      ),
    [labels, pinnedNames],
  );
  const matchingNames = useMatchingItems(names, String, query);
  const normalizedQuery = normalizeText(query);
  const existingName = names.find((name) => normalizeText(name) === normalizedQuery);
  const typedName = existingName ?? collapseWhitespace(query);
  const error = typedName === '' ? undefined : validateLabelName(typedName, []);
  const typedNames = typedName === '' || error ? [] : [typedName];

  function selectTypedName(): void {
    if (error) return;
    setPinnedNames(union(typedNames, pinnedNames));
    setSelectedNames(union(selectedNames, typedNames));
    setQuery('');
  }

  function toggleName(name: string): void {
    setSelectedNames(xor(selectedNames, [name]));
    setQuery('');
  }

  const [finish, isSaving] = useExclusiveAction(async () => {
    if (!error && (await onDone(union(selectedNames, typedNames))) !== false) close();
  });

  return (
    <Sheet title={t(`labels.${kind}.title`)} onDismiss={dismiss}>
      <View style={styles.controls}>
        <SearchField
          label={t(`labels.${kind}.findOrCreate`)}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={selectTypedName}
          submitBehavior="submit"
          returnKeyType="done"
          autoFocus={names.length === 0}
        />
        {error && <FieldErrorText error={error} />}
        {names.length === 0 && query === '' && (
          <Text variant="secondary">{t(`labels.${kind}.emptyMessage`)}</Text>
        )}
      </View>
      {typedNames.length > 0 && !existingName && (
        <TouchableRow
          title={t('labels.createNamed', { name: typedName })}
          titleColor="primary"
          leading={<Icon icon={PlusIcon} color="primary" size={22} />}
          onPress={selectTypedName}
        />
      )}
      <FlatList
        data={matchingNames}
        extraData={selectedNames}
        keyExtractor={String}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: name }) => (
          <TouchableRow
            role="checkbox"
            aria-checked={selectedNames.includes(name)}
            title={name}
            leading={<CheckMark isChecked={selectedNames.includes(name)} />}
            onPress={() => toggleName(name)}
          />
        )}
      />
      <Button label={t('common.done')} isBusy={isSaving} onPress={finish} style={styles.doneButton} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.panel, paddingBottom: SPACING.xs },
  doneButton: { marginHorizontal: SPACING.panel, marginVertical: SPACING.sm },
});
