import difference from 'lodash/difference';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { changeCardTags } from '../../domain/library/cards';
import type { Card } from '../../domain/types';
import { useCardActions } from '../../hooks/useCardActions';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useOpenOverlay } from '../../hooks/useOverlay';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useAppSelector } from '../../store/hooks';
import { selectTags } from '../../store/selectors';
import { SIZE, SPACING } from '../../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { BookmarkMinusIcon, BookmarkPlusIcon, CheckIcon, TagIcon, TrashIcon } from '../icons';
import { LabelPicker } from '../pickers/LabelPicker';

const ACTIONS = [
  { name: 'tag', icon: TagIcon, color: 'onSurface' },
  { name: 'addToList', icon: BookmarkPlusIcon, color: 'onSurface' },
  { name: 'removeFromList', icon: BookmarkMinusIcon, color: 'onSurface' },
  { name: 'markMastered', icon: CheckIcon, color: 'onSurface' },
  { name: 'delete', icon: TrashIcon, color: 'error' },
] as const;

type ActionName = (typeof ACTIONS)[number]['name'];

interface SelectionBarProps {
  cards: Card[];
  /** Called after an action has been stored. */
  onDone: () => void;
}

export function SelectionBar({ cards, onDone }: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const tags = useAppSelector(selectTags);
  const openOverlay = useOpenOverlay();
  const saveChange = useSaveChange();
  const { changeStatus, confirmDeletion } = useCardActions();

  async function pickTags(): Promise<boolean> {
    const sharedTags = tags.filter((tag) => cards.every((card) => card.tagIds.includes(tag.id)));
    const sharedNames = sharedTags.map((tag) => tag.name);
    let isSaved = false;

    async function saveTags(names: string[]): Promise<boolean> {
      const changes = {
        addedNames: difference(names, sharedNames),
        removedNames: difference(sharedNames, names),
      };
      isSaved = await saveChange(
        (library, context) => changeCardTags(library, cards, changes, context),
        t('cards.done.tag', { count: cards.length }),
      );
      return isSaved;
    }

    await openOverlay(<LabelPicker kind="tags" initialNames={sharedNames} onDone={saveTags} />);
    return isSaved;
  }

  function performAction(name: ActionName): Promise<boolean> {
    if (name === 'tag') return pickTags();
    return name === 'delete' ? confirmDeletion(cards) : changeStatus(cards, name);
  }

  const [runAction] = useExclusiveAction(async (name: ActionName) => {
    if (await performAction(name)) onDone();
  });

  return (
    <View style={styles.bar}>
      {ACTIONS.map(({ name, icon, color }) => (
        <Touchable
          key={name}
          aria-label={t(`cards.${name}`)}
          disabled={cards.length === 0}
          onPress={() => runAction(name)}
          style={styles.action}
        >
          <Icon icon={icon} color={color} size={22} />
          <Text variant="tabLabel" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t(`cards.short.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', marginHorizontal: -SPACING.md, marginVertical: -SPACING.xs },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.button,
  },
});
