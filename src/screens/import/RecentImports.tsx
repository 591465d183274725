import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/controls/Row';
import { Icon } from '../../components/display/Icon';
import { HistoryIcon } from '../../components/icons';
import { Section } from '../../components/layout/Section';
import { formatDate, joinDetails } from '../../i18n/formatting';
import { useAppSelector } from '../../store/hooks';
import { selectLibrary } from '../../store/selectors';

const MAX_VISIBLE_RUNS = 5;

export function RecentImports(): ReactNode {
  const { t } = useTranslation();
  const importRuns = useAppSelector((state) => selectLibrary(state).importRuns);
  if (importRuns.length === 0) return null;

  const recentRuns = importRuns.slice(-MAX_VISIBLE_RUNS).reverse();
  return (
    <Section title={t('import.recent')}>
      {recentRuns.map((run) => (
        <Row
          key={run.id}
          leading={<Icon icon={HistoryIcon} />}
          title={run.fileName}
          subtitle={joinDetails(
            formatDate(run.at),
            t('import.result', { addedCount: run.addedCount, count: run.duplicateCount }),
          )}
          maxLineCount={2}
        />
      ))}
    </Section>
  );
}
