import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { renderBookRow } from '../components/books/BookRow';
import { IconButton } from '../components/controls/IconButton';
import { EmptyState } from '../components/display/EmptyState';
import { EllipsisVerticalIcon, LibraryBigIcon } from '../components/icons';
import { Screen } from '../components/layout/Screen';
import { ScreenList } from '../components/layout/ScreenList';
import { StackHeader } from '../components/layout/StackHeader';
import { sortByName } from '../domain/library/summaries';
import { useOpenOverlay } from '../hooks/useOverlay';
import { useScreenRecord } from '../hooks/useScreenRecord';
import type { StackScreenProps } from '../navigation/types';
import { useAppSelector } from '../store/hooks';
import { selectBookSummaries, selectLabel } from '../store/selectors';
import { LabelHeading } from './labels/LabelHeading';
import { LabelMenu } from './labels/LabelMenu';

export function TopicScreen({ route }: StackScreenProps<'Topic'>): ReactNode {
  const { t } = useTranslation();
  const { labelId } = route.params;
  const openOverlay = useOpenOverlay();
  const topic = useScreenRecord(useAppSelector((state) => selectLabel(state, 'topics', labelId)));
  const bookSummaries = useAppSelector(selectBookSummaries);
  if (!topic) return null;

  return (
    <Screen
      header={
        <StackHeader>
          <IconButton
            icon={EllipsisVerticalIcon}
            label={t('common.more')}
            onPress={() => openOverlay(<LabelMenu kind="topics" label={topic} />)}
          />
        </StackHeader>
      }
    >
      <ScreenList
        data={sortByName(bookSummaries.filter(({ book }) => book.topics.includes(labelId)))}
        renderItem={renderBookRow}
        ListHeaderComponent={<LabelHeading kind="topics" label={topic} />}
        ListEmptyComponent={
          <EmptyState
            icon={LibraryBigIcon}
            title={t('labels.topics.unusedTitle')}
            message={t('labels.topics.unusedMessage')}
          />
        }
      />
    </Screen>
  );
}
