import debounce from 'lodash/debounce';
import { startTransition, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/controls/SearchField';

const QUERY_DELAY_MS = 150;

interface QueryFieldProps {
  initialQuery: string;
  autoFocus: boolean;
  /** Must be stable. It runs debounced and in a transition, so that typing can interrupt its render. */
  onChangeQuery: (query: string) => void;
}

export function QueryField({ initialQuery, autoFocus, onChangeQuery }: QueryFieldProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialQuery);
  const scheduleQuery = useMemo(
    () => debounce((query: string) => startTransition(() => onChangeQuery(query)), QUERY_DELAY_MS),
    [onChangeQuery],
  );
  useEffect(() => scheduleQuery.cancel, [scheduleQuery]);

  function changeText(newText: string): void {
    setText(newText);
    scheduleQuery(newText);
  }

  return (
    <SearchField
      autoFocus={autoFocus}
      label={t('search.placeholder')}
      value={text}
      onChangeText={changeText}
    />
  );
}
