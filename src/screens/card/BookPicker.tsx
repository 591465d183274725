import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NewBookDialog } from '../../components/books/NewBookDialog';
import { Button } from '../../components/controls/Button';
import { BookPlusIcon } from '../../components/icons';
import { OPTION_SELECTORS } from '../../components/pickers/options';
import { OptionSheet } from '../../components/pickers/OptionSheet';
import { useCloseOverlay, useOpenOverlay } from '../../hooks/useOverlay';
import { useAppSelector } from '../../store/hooks';

interface BookPickerProps {
  selectedId?: string | undefined;
  onSelect: (bookId: string) => unknown;
}

export function BookPicker({ selectedId, onSelect }: BookPickerProps): ReactNode {
  const { t } = useTranslation();
  const options = useAppSelector(OPTION_SELECTORS.book);
  const openOverlay = useOpenOverlay();
  const close = useCloseOverlay();

  function createBook(): void {
    close();
    void openOverlay(<NewBookDialog onCreated={onSelect} />);
  }

  return (
    <OptionSheet title={t('card.chooseBook')} options={options} selectedId={selectedId} onSelect={onSelect}>
      <Button variant="secondary" icon={BookPlusIcon} label={t('book.new')} onPress={createBook} />
    </OptionSheet>
  );
}
