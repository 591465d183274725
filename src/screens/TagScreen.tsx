import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardListScreen } from '../components/cards/CardListScreen';
import { ScopeHeader } from '../components/cards/ScopeHeader';
import { useCardSelection } from '../components/cards/useCardSelection';
import { EmptyState } from '../components/display/EmptyState';
import { ListChecksIcon } from '../components/icons';
import { MenuItem } from '../components/overlays/MenuSheet';
import { getScopeCards } from '../domain/library/queries';
import type { Scope } from '../domain/types';
import { useScreenRecord } from '../hooks/useScreenRecord';
import type { StackScreenProps } from '../navigation/types';
import { useAppSelector } from '../store/hooks';
import { selectCardsByBookId, selectLabel } from '../store/selectors';
import { LabelHeading } from './labels/LabelHeading';
import { LabelMenu } from './labels/LabelMenu';

export function TagScreen({ route }: StackScreenProps<'Tag'>): ReactNode {
  const { t } = useTranslation();
  const { labelId } = route.params;
  const tag = useScreenRecord(useAppSelector((state) => selectLabel(state, 'tags', labelId)));
  const cardsByBookId = useAppSelector(selectCardsByBookId);
  const scope = useMemo((): Scope => ({ type: 'tag', id: labelId }), [labelId]);
  const cards = useMemo(() => getScopeCards({ cards: cardsByBookId }, scope), [cardsByBookId, scope]);
  const selection = useCardSelection();
  if (!tag) return null;

  const menu = (
    <LabelMenu kind="tags" label={tag}>
      {cards.length > 0 && (
        <MenuItem icon={ListChecksIcon} title={t('cards.select')} onPress={() => selection.selectCards([])} />
      )}
    </LabelMenu>
  );
  return (
    <CardListScreen
      showsBook
      cards={cards}
      selection={selection}
      header={<ScopeHeader scope={scope} hasCards={cards.length > 0} menu={menu} />}
      listHeader={<LabelHeading kind="tags" label={tag} />}
      emptyState={
        <EmptyState title={t('labels.tags.unusedTitle')} message={t('labels.tags.unusedMessage')} />
      }
    />
  );
}
