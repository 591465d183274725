import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/controls/Button';
import { EmptyState } from '../components/display/EmptyState';
import { HistoryIcon, ShareIcon } from '../components/icons';
import { Screen } from '../components/layout/Screen';
import { ScreenList } from '../components/layout/ScreenList';
import { SectionItem } from '../components/layout/Section';
import { StackHeader } from '../components/layout/StackHeader';
import type { StackScreenProps } from '../navigation/types';
import { useAppSelector } from '../store/hooks';
import { selectLibrary } from '../store/selectors';
import { ExportRecordRow } from './export/ExportRecordRow';

export function ExportHistoryScreen({ navigation }: StackScreenProps<'ExportHistory'>): ReactNode {
  const { t } = useTranslation();
  const records = useAppSelector((state) => selectLibrary(state).exportRecords);
  return (
    <Screen header={<StackHeader title={t('exportHistory.title')} />}>
      <ScreenList
        data={[...records].reverse()}
        renderItem={({ item, index }) => (
          <SectionItem index={index} itemCount={records.length}>
            <ExportRecordRow record={item} />
          </SectionItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={HistoryIcon}
            title={t('exportHistory.emptyTitle')}
            message={t('exportHistory.emptyMessage')}
          >
            <Button
              icon={ShareIcon}
              label={t('export.title')}
              onPress={() => navigation.navigate('Export')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
