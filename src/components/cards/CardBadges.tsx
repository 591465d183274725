import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { getLabelNames } from '../../domain/library/labels';
import type { Card } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectTags } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';
import { Badge } from '../display/Badge';
import { BookmarkIcon, CheckIcon, type IconComponent } from '../icons';

const MAX_VISIBLE_TAGS = 3;

function getStatusIcon({ status, inReviewList }: Card): IconComponent | undefined {
  if (inReviewList) return BookmarkIcon;
  return status === 'mastered' ? CheckIcon : undefined;
}

export function CardBadges({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation();
  const tagNames = useAppSelector((state) => getLabelNames(selectTags(state), card.tagIds), shallowEqual);
  const hiddenTagCount = tagNames.length - MAX_VISIBLE_TAGS;
  return (
    <View style={styles.badges}>
      {tagNames.slice(0, MAX_VISIBLE_TAGS).map((name) => (
        <Badge key={name} label={name} />
      ))}
      {hiddenTagCount > 0 && <Badge label={`+${hiddenTagCount}`} />}
      <Badge label={t(`status.${card.status}`)} tone={card.status} icon={getStatusIcon(card)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
  },
});
