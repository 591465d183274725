import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { ScrollBody } from '../layout/ScrollBody';
import { EmptyState } from './EmptyState';
import { ProgressBar } from './ProgressBar';

interface TaskProgressProps {
  title: string;
  progress: number;
  onCancel: () => void;
}

export function TaskProgress({ title, progress, onCancel }: TaskProgressProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <EmptyState title={title} message={t('common.nothingChangesYet')}>
        <ProgressBar label={title} progress={progress} />
        <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
      </EmptyState>
    </ScrollBody>
  );
}
