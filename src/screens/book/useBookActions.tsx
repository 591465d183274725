import { useTranslation } from 'react-i18next';
import { BookDialog } from '../../components/books/BookDialog';
import { LabelPicker } from '../../components/pickers/LabelPicker';
import { OPTION_SELECTORS } from '../../components/pickers/options';
import { OptionSheet } from '../../components/pickers/OptionSheet';
import type { BookIdentity } from '../../domain/library/bookIdentity';
import {
  deleteBook,
  findBookByIdentity,
  getBook,
  mergeBooks,
  renameBook,
  setBookTopics,
} from '../../domain/library/books';
import { getLabelNames } from '../../domain/library/labels';
import { getBookCards } from '../../domain/library/queries';
import type { Library } from '../../domain/types';
import { useConfirm } from '../../hooks/useConfirm';
import { useOpenOverlay } from '../../hooks/useOverlay';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useAppStore } from '../../store/hooks';
import { selectLibrary } from '../../store/selectors';

interface BookActions {
  editIdentity: () => Promise<void>;
  editTopics: () => Promise<void>;
  pickMergeTarget: () => Promise<void>;
  confirmDeletion: () => Promise<void>;
}

/** `showBook` switches the screen to another book, for a merge. */
export function useBookActions(bookId: string, showBook: (bookId: string) => void): BookActions {
  const { t } = useTranslation();
  const store = useAppStore();
  const openOverlay = useOpenOverlay();
  const confirm = useConfirm();
  const saveChange = useSaveChange();
  const getLibrary = (): Library => selectLibrary(store.getState());

  async function confirmMerge(targetId: string): Promise<boolean> {
    const titles = {
      source: getBook(getLibrary(), bookId).title,
      target: getBook(getLibrary(), targetId).title,
    };
    const isConfirmed = await confirm({
      title: t('book.mergeTitle'),
      message: t('book.mergeMessage', titles),
      confirmLabel: t('book.mergeConfirm'),
    });
    if (!isConfirmed) return false;
    // The screen switches first, because it closes when the book that it shows is removed.
    showBook(targetId);
    const isSaved = await saveChange(
      (library, context) => mergeBooks(library, bookId, targetId, context),
      t('book.merged'),
    );
    if (!isSaved) showBook(bookId);
    return isSaved;
  }

  function saveIdentity(identity: BookIdentity): Promise<boolean> {
    const matchingBook = findBookByIdentity(getLibrary().books, identity);
    if (matchingBook && matchingBook.id !== bookId) return confirmMerge(matchingBook.id);
    return saveChange((library, context) => renameBook(library, bookId, identity, context));
  }

  return {
    editIdentity: () =>
      openOverlay(
        <BookDialog
          heading={t('book.edit')}
          initialIdentity={getBook(getLibrary(), bookId)}
          onSave={saveIdentity}
        />,
      ),

    editTopics: () =>
      openOverlay(
        <LabelPicker
          kind="topics"
          initialNames={getLabelNames(getLibrary().topics, getBook(getLibrary(), bookId).topics)}
          onDone={(names) => saveChange((library, context) => setBookTopics(library, bookId, names, context))}
        />,
      ),

    pickMergeTarget() {
      const options = OPTION_SELECTORS.book(store.getState()).filter((option) => option.id !== bookId);
      return openOverlay(
        <OptionSheet title={t('book.mergeInto')} options={options} onSelect={confirmMerge} />,
      );
    },

    async confirmDeletion() {
      const { title } = getBook(getLibrary(), bookId);
      const isConfirmed = await confirm({
        title: t('book.deleteTitle'),
        message: t('book.deleteMessage', { title, count: getBookCards(getLibrary(), bookId).length }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) await saveChange((library) => deleteBook(library, bookId), t('book.deleted'));
    },
  };
}
