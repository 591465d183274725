import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookIdentity } from '../../domain/library/bookIdentity';
import { addBookIfMissing, findBookByIdentity } from '../../domain/library/books';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useAppStore } from '../../store/hooks';
import { selectBooks } from '../../store/selectors';
import { BookDialog } from './BookDialog';

/** If the library already has the book, `onCreated` receives the id of that one. */
export function NewBookDialog({ onCreated }: { onCreated: (bookId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const saveChange = useSaveChange();

  async function createBook(identity: BookIdentity): Promise<boolean> {
    const isSaved = await saveChange((library, context) => addBookIfMissing(library, identity, context));
    const book = findBookByIdentity(selectBooks(store.getState()), identity);
    if (book) onCreated(book.id);
    return isSaved;
  }

  return (
    <BookDialog heading={t('book.new')} initialIdentity={{ title: '', author: '' }} onSave={createBook} />
  );
}
