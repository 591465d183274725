import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BookCover } from '../../components/books/BookCover';
import { CheckMark } from '../../components/controls/CheckMark';
import { Row } from '../../components/controls/Row';
import { Touchable } from '../../components/controls/Touchable';
import { Badge } from '../../components/display/Badge';
import { Text } from '../../components/display/Text';
import type { BookPlan } from '../../domain/import/plan/types';
import { formatNumber } from '../../i18n/formatting';

interface BookPlanRowProps {
  bookPlan: BookPlan;
  isIncluded: boolean;
  onToggle: () => void;
}

export function BookPlanRow({
  bookPlan: { book, isNewBook, counts },
  isIncluded,
  onToggle,
}: BookPlanRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isIncluded}
      aria-label={`${book.title}, ${book.author}, ${t('import.newCards', { count: counts.addedCount })}`}
      onPress={onToggle}
    >
      <Row
        title={book.title}
        titleVariant="rowTitle"
        subtitle={book.author}
        maxLineCount={2}
        leading={
          <>
            <CheckMark isChecked={isIncluded} />
            <BookCover title={book.title} size="small" />
          </>
        }
        trailing={
          <View style={styles.trailing}>
            <Text
              variant="button"
              color={isIncluded && counts.addedCount > 0 ? 'onSurface' : 'onSurfaceVariant'}
            >
              +{formatNumber(counts.addedCount)}
            </Text>
            {isNewBook && <Badge label={t('import.newBook')} />}
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ trailing: { alignItems: 'flex-end' } });
