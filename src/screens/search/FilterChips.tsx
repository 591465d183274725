import sortBy from 'lodash/sortBy';
import { memo, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/controls/Chip';
import { ChipScroller } from '../../components/controls/ChipScroller';
import { ChevronDownIcon, XIcon } from '../../components/icons';
import { OPTION_SELECTORS } from '../../components/pickers/options';
import { OptionSheet } from '../../components/pickers/OptionSheet';
import { FILTER_NAMES, type FilterName, type SearchFilters } from '../../domain/search/filters';
import { useOpenOverlay } from '../../hooks/useOverlay';
import { useAppSelector, useAppStore } from '../../store/hooks';

interface FilterChipProps {
  name: FilterName;
  selectedId: string | undefined;
  onChange: (id: string | undefined) => void;
}

function FilterChip({ name, selectedId, onChange }: FilterChipProps): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const openOverlay = useOpenOverlay();
  const selectOptions = OPTION_SELECTORS[name];
  const selectedTitle = useAppSelector(
    (state) => selectedId && selectOptions(state).find(({ id }) => id === selectedId)?.title,
  );
  const filterTitle = t(`filters.${name}`);

  // The book, author, tag or topic can be deleted on another screen.
  const isStale = selectedId !== undefined && selectedTitle === undefined;
  useEffect(() => {
    if (isStale) onChange(undefined);
  }, [isStale, onChange]);

  if (selectedTitle) {
    return (
      <Chip
        isSelected
        label={selectedTitle}
        accessibilityLabel={t('search.removeFilter', { name: selectedTitle })}
        trailingIcon={XIcon}
        onPress={() => onChange(undefined)}
      />
    );
  }
  return (
    <Chip
      label={filterTitle}
      trailingIcon={ChevronDownIcon}
      onPress={() =>
        openOverlay(
          <OptionSheet title={filterTitle} options={selectOptions(store.getState())} onSelect={onChange} />,
        )
      }
    />
  );
}

interface FilterChipsProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export const FilterChips = memo(function FilterChips({ filters, onChange }: FilterChipsProps): ReactNode {
  const activeFirstNames = sortBy(FILTER_NAMES, (name) => filters[name] === undefined);
  return (
    <ChipScroller key={activeFirstNames.join()}>
      {activeFirstNames.map((name) => (
        <FilterChip
          key={name}
          name={name}
          selectedId={filters[name]}
          onChange={(id) => onChange({ ...filters, [name]: id })}
        />
      ))}
    </ChipScroller>
  );
});
