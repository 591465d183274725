import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BookCover } from '../../components/books/BookCover';
import { Chip } from '../../components/controls/Chip';
import { Touchable } from '../../components/controls/Touchable';
import { Text } from '../../components/display/Text';
import { PlusIcon } from '../../components/icons';
import { getAuthorKey } from '../../domain/library/bookIdentity';
import { getLabelNames } from '../../domain/library/labels';
import type { Book } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectTopics } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';

interface BookHeadingProps {
  book: Book;
  onEditTopics: () => unknown;
}

export function BookHeading({ book, onEditTopics }: BookHeadingProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const topics = useAppSelector(selectTopics);
  return (
    <View style={styles.heading}>
      <BookCover title={book.title} size="large" />
      <View style={styles.texts}>
        <Text role="heading" variant="title" numberOfLines={5}>
          {book.title}
        </Text>
        <Touchable
          role="link"
          hitSlop={{ top: SPACING.stack }}
          onPress={() => navigation.navigate('Author', { authorKey: getAuthorKey(book) })}
          style={styles.author}
        >
          <Text color="primary" numberOfLines={2}>
            {book.author}
          </Text>
        </Touchable>
        <View style={styles.topics}>
          {getLabelNames(topics, book.topics).map((name) => (
            <Chip key={name} label={name} onPress={onEditTopics} />
          ))}
          <Chip
            leadingIcon={PlusIcon}
            color="primary"
            label={t('filters.topic')}
            accessibilityLabel={t('book.editTopics')}
            onPress={onEditTopics}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACING.gutter, marginBottom: SPACING.md },
  texts: { flex: 1 },
  author: { alignSelf: 'flex-start', maxWidth: '100%', paddingTop: 2, paddingBottom: SPACING.md },
  topics: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
