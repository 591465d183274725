import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import type { BookSummary } from '../../domain/library/summaries';
import { BookCover } from './BookCover';
import { SummaryRow } from './SummaryRow';

type BookRowProps = Pick<BookSummary, 'book' | 'cardCount' | 'masteredCount'>;

const BookRow = memo(function BookRow({ book, ...counts }: BookRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <SummaryRow
      {...counts}
      title={book.title}
      subtitle={book.author}
      leading={<BookCover title={book.title} size="medium" />}
      onPress={() => navigation.navigate('Book', { bookId: book.id })}
    />
  );
});

export function renderBookRow({ item }: { item: BookSummary }): ReactElement {
  return <BookRow book={item.book} cardCount={item.cardCount} masteredCount={item.masteredCount} />;
}
