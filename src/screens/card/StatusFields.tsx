import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { Section } from '../../components/layout/Section';
import { applyStatusEvent, type ReviewState, type StatusEvent } from '../../domain/library/status';
import { CARD_STATUSES } from '../../domain/types';

const STATUS_EVENTS = { new: 'markNew', reviewing: 'markReviewing', mastered: 'markMastered' } as const;

interface StatusFieldsProps {
  state: ReviewState;
  onChange: (state: ReviewState) => void;
}

export function StatusFields({ state, onChange }: StatusFieldsProps): ReactNode {
  const { t } = useTranslation();
  const applyEvent = (event: StatusEvent): void => onChange(applyStatusEvent(state, event));
  return (
    <>
      <SegmentedControl
        label={t('filters.status')}
        values={CARD_STATUSES}
        selectedValue={state.status}
        getLabel={(status) => t(`status.${status}`)}
        onSelect={(status) => applyEvent(STATUS_EVENTS[status])}
      />
      <Section>
        <SwitchRow
          title={t('card.inReviewList')}
          isOn={state.inReviewList}
          onChange={(isOn) => applyEvent(isOn ? 'addToList' : 'removeFromList')}
        />
        <SwitchRow
          title={t('status.mastered')}
          isOn={state.status === 'mastered'}
          onChange={(isOn) => applyEvent(isOn ? 'markMastered' : 'markReviewing')}
        />
      </Section>
    </>
  );
}
