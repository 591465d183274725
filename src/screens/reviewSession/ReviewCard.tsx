import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, useReducedMotion } from 'react-native-reanimated';
import { Button } from '../../components/controls/Button';
import { SwipeView } from '../../components/controls/SwipeView';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { CheckIcon, QuoteIcon, RotateCcwIcon } from '../../components/icons';
import { Panel } from '../../components/layout/Panel';
import type { Answer } from '../../domain/review/answers';
import type { Card } from '../../domain/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MOTION_DURATION_MS, RADIUS, SPACING } from '../../theme/tokens';
import type { TextVariant } from '../../theme/typography';
import { CardDetails } from './CardDetails';

const MAX_SHORT_EXCERPT_LENGTH = 60;
/** At this density the review type fits the card: about 240 characters on a 390 × 844 screen. */
const SCREEN_AREA_PER_CHARACTER = 1_380;

function getExcerptVariant({ length }: string, screenArea: number): TextVariant {
  if (length <= MAX_SHORT_EXCERPT_LENGTH) return 'shortExcerpt';
  return length <= screenArea / SCREEN_AREA_PER_CHARACTER ? 'reviewExcerpt' : 'editorExcerpt';
}

interface ReviewCardProps {
  card: Card;
  onAnswer: (answer: Answer) => unknown;
}

export function ReviewCard({ card, onAnswer }: ReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [isRevealed, setIsRevealed] = useState(false);
  const isMotionReduced = useReducedMotion();
  useAnnouncement(card.excerpt);
  const reveal = (): void => setIsRevealed(true);

  return (
    <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.container}>
      <SwipeView
        testID="swipe-review-card"
        style={styles.fill}
        leftSwipe={{
          icon: RotateCcwIcon,
          label: t('review.answers.again'),
          color: 'onReviewingContainer',
          onSwipe: () => onAnswer('again'),
        }}
        rightSwipe={{
          icon: CheckIcon,
          label: t('review.answers.mastered'),
          color: 'mastered',
          onSwipe: () => onAnswer('mastered'),
        }}
      >
        {(isDragging) => (
          <Panel style={styles.panel}>
            <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
              <Pressable accessible={false} disabled={isDragging} onPress={reveal} style={styles.face}>
                <Icon icon={QuoteIcon} color="primary" size={26} />
                <Text variant={getExcerptVariant(card.excerpt, width * height)}>{card.excerpt}</Text>
              </Pressable>
              {isRevealed && (
                <View
                  onLayout={({ nativeEvent }) =>
                    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isMotionReduced })
                  }
                >
                  <CardDetails card={card} />
                </View>
              )}
            </ScrollView>
            {!isRevealed && (
              <Button
                variant="text"
                label={t('review.reveal')}
                onPress={reveal}
                style={styles.revealButton}
              />
            )}
          </Panel>
        )}
      </SwipeView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', padding: SPACING.gutter, paddingTop: SPACING.xs },
  fill: { flex: 1 },
  panel: { flex: 1, overflow: 'hidden', padding: 0, borderRadius: RADIUS.sheet },
  content: { flexGrow: 1 },
  face: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
  revealButton: { marginVertical: SPACING.xs },
});
