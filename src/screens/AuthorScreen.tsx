import type { ReactNode } from 'react';
import { AuthorAvatar } from '../components/books/AuthorAvatar';
import { renderBookRow } from '../components/books/BookRow';
import { ListHeading } from '../components/display/ListHeading';
import { Screen } from '../components/layout/Screen';
import { ScreenList } from '../components/layout/ScreenList';
import { StackHeader } from '../components/layout/StackHeader';
import { getAuthorKey } from '../domain/library/bookIdentity';
import { sortByName } from '../domain/library/summaries';
import { useScreenRecord } from '../hooks/useScreenRecord';
import { formatLibrarySize } from '../i18n/formatting';
import type { StackScreenProps } from '../navigation/types';
import { useAppSelector } from '../store/hooks';
import { selectAuthorSummaries, selectBookSummaries } from '../store/selectors';

export function AuthorScreen({ route }: StackScreenProps<'Author'>): ReactNode {
  const { authorKey } = route.params;
  const author = useScreenRecord(useAppSelector(selectAuthorSummaries).find(({ key }) => key === authorKey));
  const bookSummaries = useAppSelector(selectBookSummaries);
  if (!author) return null;

  const authorBooks = bookSummaries.filter(({ book }) => getAuthorKey(book) === authorKey);
  return (
    <Screen header={<StackHeader />}>
      <ScreenList
        data={sortByName(authorBooks)}
        renderItem={renderBookRow}
        ListHeaderComponent={
          <ListHeading
            leading={<AuthorAvatar name={author.name} />}
            title={author.name}
            subtitle={formatLibrarySize(author.bookCount, author.cardCount)}
          />
        }
      />
    </Screen>
  );
}
