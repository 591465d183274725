import type { ReactNode } from 'react';
import type { Book } from '../../domain/types';
import { joinDetails } from '../../i18n/formatting';
import { TouchableRow } from '../controls/Row';
import { Icon } from '../display/Icon';
import type { IconComponent } from '../icons';
import { BookCover } from './BookCover';

interface SourceBookRowProps {
  book: Book;
  /** Shown after the author. */
  detail?: string | null;
  icon: IconComponent;
  onPress: () => unknown;
}

export function SourceBookRow({ book, detail, icon, onPress }: SourceBookRowProps): ReactNode {
  return (
    <TouchableRow
      leading={<BookCover title={book.title} size="small" />}
      title={book.title}
      titleVariant="bodyStrong"
      subtitle={joinDetails(book.author, detail)}
      maxLineCount={2}
      trailing={<Icon icon={icon} />}
      onPress={onPress}
    />
  );
}
