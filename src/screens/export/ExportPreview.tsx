import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/display/Caption';
import { Text } from '../../components/display/Text';
import { FileTextIcon } from '../../components/icons';
import { Panel } from '../../components/layout/Panel';
import { SectionTitle } from '../../components/layout/Section';
import { createExportPath, getFileName } from '../../domain/export/exportPath';
import { renderExport, type ExportOptions } from '../../domain/export/renderExport';
import { getScopeName } from '../../domain/library/queries';
import { takeCodeUnits } from '../../domain/text';
import type { Card, Scope } from '../../domain/types';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectLibrary } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';

const MAX_PREVIEW_LENGTH = 900;

function takePreviewText(pieces: Iterable<string>): string {
  let text = '';
  for (const piece of pieces) {
    text += piece;
    if (text.length > MAX_PREVIEW_LENGTH) return `${takeCodeUnits(text, MAX_PREVIEW_LENGTH).trimEnd()}…`;
  }
  return text.trimEnd();
}

interface ExportPreviewProps {
  scope: Scope;
  cards: Card[];
  options: ExportOptions;
}

export function ExportPreview({ scope, cards, options }: ExportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { getCurrentTime } = useServices();
  const library = useAppSelector(selectLibrary);
  const usedPaths = library.exportRecords.map((record) => record.filePath);
  const path = createExportPath(
    getScopeName(library, scope) ?? '',
    options.format,
    getCurrentTime(),
    usedPaths,
  );
  return (
    <View>
      <SectionTitle>{t('export.preview')}</SectionTitle>
      <Panel style={styles.panel}>
        <Caption icon={FileTextIcon} numberOfLines={2}>
          {getFileName(path)}
        </Caption>
        <Text variant="code">{takePreviewText(renderExport(library.books, cards, options))}</Text>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: SPACING.sm } });
