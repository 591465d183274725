import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SourceBookRow } from '../components/books/SourceBookRow';
import { IconButton } from '../components/controls/IconButton';
import { ChevronRightIcon, CopyIcon, ShareIcon, TrashIcon } from '../components/icons';
import { StackHeader } from '../components/layout/StackHeader';
import { formatQuotation } from '../domain/export/layouts';
import { editCard } from '../domain/library/cards';
import { getLabelNames } from '../domain/library/labels';
import { findCard } from '../domain/library/queries';
import type { Book, Card, Label } from '../domain/types';
import { parseCardForm, type CardForm } from '../domain/validation';
import { useCardActions } from '../hooks/useCardActions';
import { useOpenOverlay } from '../hooks/useOverlay';
import { useScreenRecord } from '../hooks/useScreenRecord';
import { useTextSharing } from '../hooks/useTextSharing';
import { formatDate } from '../i18n/formatting';
import type { StackScreenProps } from '../navigation/types';
import { useAppSelector } from '../store/hooks';
import { selectBook, selectLibrary, selectTags } from '../store/selectors';
import { CardEditor } from './card/CardEditor';
import { QuotationSheet } from './card/QuotationSheet';
import { useCardForm } from './card/useCardForm';

function createCardForm(card: Card, tags: Label[]): CardForm {
  const { excerpt, comment, citationNote, status, inReviewList } = card;
  return {
    excerpt,
    comment,
    citationNote,
    status,
    inReviewList,
    location: card.location ?? '',
    page: String(card.page ?? ''),
    tagNames: getLabelNames(tags, card.tagIds),
  };
}

function StoredCardEditor({
  card,
  book,
  isDeleted,
}: {
  card: Card;
  book: Book;
  isDeleted: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tags = useAppSelector(selectTags);
  const openOverlay = useOpenOverlay();
  const { copyText } = useTextSharing();
  const { confirmDeletion } = useCardActions();
  const form = useCardForm(createCardForm(card, tags), { isDiscardable: isDeleted });

  return (
    <CardEditor
      form={form}
      onSave={() => form.submit((input) => (library, context) => editCard(library, card, input, context))}
      header={
        <StackHeader title={t('card.title')}>
          <IconButton
            icon={CopyIcon}
            label={t('card.copyExcerpt')}
            onPress={() => copyText(form.values.excerpt)}
          />
          <IconButton
            icon={ShareIcon}
            label={t('card.quote')}
            onPress={() =>
              openOverlay(<QuotationSheet quotation={formatQuotation(parseCardForm(form.values), book)} />)
            }
          />
          <IconButton icon={TrashIcon} label={t('card.delete')} onPress={() => confirmDeletion([card])} />
        </StackHeader>
      }
      bookRow={
        <SourceBookRow
          book={book}
          detail={card.clippedAt && formatDate(card.clippedAt)}
          icon={ChevronRightIcon}
          onPress={() => navigation.navigate('Book', { bookId: book.id })}
        />
      }
    />
  );
}

export function CardScreen({ route }: StackScreenProps<'Card'>): ReactNode {
  const card = useAppSelector((state) => findCard(selectLibrary(state), route.params));
  const book = useAppSelector((state) => selectBook(state, card?.bookId));
  const records = useScreenRecord(useMemo(() => card && book && { card, book }, [book, card]));
  return records && <StoredCardEditor {...records} isDeleted={!card} />;
}
