// Selectors for the options of each picker, sorted by name.
import { createSelector } from '@reduxjs/toolkit';
import type { LabelUsage } from '../../domain/library/labelUsage';
import { sortByName } from '../../domain/library/summaries';
import { CARD_STATUSES, type LabelKind } from '../../domain/types';
import { i18n } from '../../i18n/i18n';
import type { RootState } from '../../store/librarySlice';
import { selectAuthorSummaries, selectBookSummaries, selectLabelUsage } from '../../store/selectors';
import { BookCover } from '../books/BookCover';
import { IconTile } from '../display/IconTile';
import { FolderIcon, HashIcon } from '../icons';
import type { Option } from './OptionSheet';

export const LABEL_ICONS = { tags: HashIcon, topics: FolderIcon };

export function createLabelOption({ id, name, usageCount }: LabelUsage, kind: LabelKind): Option {
  const value = i18n.t(`labels.${kind}.usage`, { count: usageCount });
  return { id, title: name, value, leading: <IconTile icon={LABEL_ICONS[kind]} /> };
}

function createLabelOptionsSelector(kind: LabelKind): (state: RootState) => Option[] {
  return createSelector([(state: RootState) => selectLabelUsage(state, kind)], (labels) =>
    labels.map((label) => createLabelOption(label, kind)),
  );
}

export const OPTION_SELECTORS = {
  book: createSelector([selectBookSummaries], (summaries): Option[] =>
    sortByName(summaries).map(({ book: { id, title, author } }) => ({
      id,
      title,
      subtitle: author,
      leading: <BookCover title={title} size="small" />,
    })),
  ),
  author: createSelector([selectAuthorSummaries], (summaries): Option[] =>
    sortByName(summaries).map(({ key, name, bookCount }) => ({
      id: key,
      title: name,
      value: i18n.t('units.books', { count: bookCount }),
    })),
  ),
  tag: createLabelOptionsSelector('tags'),
  topic: createLabelOptionsSelector('topics'),
  status: (): Option[] => CARD_STATUSES.map((id) => ({ id, title: i18n.t(`status.${id}`) })),
};
