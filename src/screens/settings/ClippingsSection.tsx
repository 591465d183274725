import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/controls/LinkRow';
import { ArchiveIcon, HistoryIcon, ImportIcon, ShareIcon } from '../../components/icons';
import { Section } from '../../components/layout/Section';
import { formatDate } from '../../i18n/formatting';
import { useAppSelector } from '../../store/hooks';
import { selectLibrary } from '../../store/selectors';

export function ClippingsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { exportRecords, settings } = useAppSelector(selectLibrary);
  return (
    <Section title={t('settings.clippings')}>
      <LinkRow icon={ImportIcon} title={t('import.title')} onPress={() => navigation.navigate('Import')} />
      <LinkRow icon={ShareIcon} title={t('export.title')} onPress={() => navigation.navigate('Export')} />
      <LinkRow
        icon={HistoryIcon}
        title={t('exportHistory.title')}
        value={t('units.files', { count: exportRecords.length })}
        onPress={() => navigation.navigate('ExportHistory')}
      />
      <LinkRow
        icon={ArchiveIcon}
        title={t('backup.title')}
        value={settings.lastBackupAt ? formatDate(settings.lastBackupAt) : t('backup.never')}
        onPress={() => navigation.navigate('Backup')}
      />
    </Section>
  );
}
