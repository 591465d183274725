import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SourceBookRow } from '../components/books/SourceBookRow';
import { LinkRow } from '../components/controls/LinkRow';
import { BookOpenIcon, ChevronDownIcon } from '../components/icons';
import { StackHeader } from '../components/layout/StackHeader';
import { addCard } from '../domain/library/cards';
import type { CardForm } from '../domain/validation';
import { useOpenOverlay } from '../hooks/useOverlay';
import { useToast } from '../hooks/useToast';
import type { StackScreenProps } from '../navigation/types';
import { useAppSelector } from '../store/hooks';
import { selectBook } from '../store/selectors';
import { BookPicker } from './card/BookPicker';
import { CardEditor } from './card/CardEditor';
import { useCardForm } from './card/useCardForm';

const BLANK_FORM: CardForm = {
  excerpt: '',
  location: '',
  page: '',
  comment: '',
  citationNote: '',
  status: 'new',
  inReviewList: false,
  tagNames: [],
};

export function NewCardScreen({ route: { params } }: StackScreenProps<'NewCard'>): ReactNode {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const showToast = useToast();
  const [bookId, setBookId] = useState(params.bookId);
  const book = useAppSelector((state) => selectBook(state, bookId));
  const form = useCardForm(BLANK_FORM, { initialEdits: { excerpt: params.excerpt ?? '' } });

  async function saveInBook(targetId: string): Promise<void> {
    setBookId(targetId);
    const isSaved = await form.submit(
      (input) => (library, context) => addCard(library, targetId, input, context),
    );
    if (isSaved) showToast(t('card.added'));
  }

  const pickBook = (): Promise<void> => openOverlay(<BookPicker selectedId={bookId} onSelect={setBookId} />);

  return (
    <CardEditor
      form={form}
      onSave={() => (book ? saveInBook(book.id) : openOverlay(<BookPicker onSelect={saveInBook} />))}
      header={<StackHeader title={t('card.newTitle')} />}
      bookRow={
        book ? (
          <SourceBookRow book={book} icon={ChevronDownIcon} onPress={pickBook} />
        ) : (
          <LinkRow icon={BookOpenIcon} title={t('card.chooseBook')} titleColor="primary" onPress={pickBook} />
        )
      }
    />
  );
}
