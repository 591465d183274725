import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthorAvatar } from '../../components/books/AuthorAvatar';
import { SummaryRow } from '../../components/books/SummaryRow';
import type { AuthorSummary } from '../../domain/library/summaries';

type AuthorRowProps = Omit<AuthorSummary, 'key'> & { authorKey: string };

const AuthorRow = memo(function AuthorRow({
  authorKey,
  name,
  bookCount,
  cardCount,
  masteredCount,
}: AuthorRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SummaryRow
      title={name}
      subtitle={t('units.books', { count: bookCount })}
      cardCount={cardCount}
      masteredCount={masteredCount}
      leading={<AuthorAvatar name={name} />}
      onPress={() => navigation.navigate('Author', { authorKey })}
    />
  );
});

export function renderAuthorRow({ item: { key, ...summary } }: { item: AuthorSummary }): ReactElement {
  return <AuthorRow authorKey={key} {...summary} />;
}
