import countBy from 'lodash/countBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/display/EmptyState';
import { StatisticPanel } from '../../components/display/StatisticPanel';
import { CircleCheckIcon } from '../../components/icons';
import { ScrollBody } from '../../components/layout/ScrollBody';
import type { AnsweredCard } from '../../domain/review/session';
import { SPACING } from '../../theme/tokens';

interface SessionSummaryProps {
  answeredCards: AnsweredCard[];
  /** The buttons below the counts. */
  children: ReactNode;
}

export function SessionSummary({ answeredCards, children }: SessionSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { mastered = 0, again = 0, skip = 0 } = countBy(answeredCards, 'answer');
  return (
    <ScrollBody>
      <EmptyState
        icon={CircleCheckIcon}
        title={t('review.summaryTitle')}
        message={t('review.summaryMessage', { count: answeredCards.length })}
      >
        <StatisticPanel
          statistics={[
            { value: mastered, label: t('review.summary.mastered'), color: 'mastered' },
            { value: again, label: t('review.summary.again'), color: 'onReviewingContainer' },
            { value: skip, label: t('review.summary.skip'), color: 'onSurfaceVariant' },
          ]}
        />
        <View style={styles.buttons}>{children}</View>
      </EmptyState>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.sm, marginTop: SPACING.gutter } });
