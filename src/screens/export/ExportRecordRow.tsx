import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import { Row } from '../../components/controls/Row';
import { RowWithActions } from '../../components/controls/RowWithActions';
import { ShareIcon, TrashIcon } from '../../components/icons';
import { getFileName } from '../../domain/export/exportPath';
import type { ExportRecord } from '../../domain/types';
import { useConfirm } from '../../hooks/useConfirm';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useToast } from '../../hooks/useToast';
import { formatDate, joinDetails } from '../../i18n/formatting';
import { deleteExport, shareExport } from '../../store/exports';
import { useAppDispatch } from '../../store/hooks';

export function ExportRecordRow({ record }: { record: ExportRecord }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const tryOperation = useFailureToast();
  const showToast = useToast();
  const name = getFileName(record.filePath);

  const [shareFile] = useExclusiveAction(async () => {
    const hasFile = await tryOperation('share', dispatch(shareExport(record)));
    if (hasFile === false) showToast(t('exportHistory.missingFile'));
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('exportHistory.deleteTitle'),
      message: t('exportHistory.deleteMessage', { name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await tryOperation('save', dispatch(deleteExport(record)));
  }

  return (
    <RowWithActions
      actions={
        <>
          <IconButton
            icon={ShareIcon}
            color="primary"
            label={t('exportHistory.share', { name })}
            onPress={shareFile}
          />
          <IconButton
            icon={TrashIcon}
            color="onSurfaceVariant"
            label={t('exportHistory.delete', { name })}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <Row
        title={name}
        titleVariant="bodyStrong"
        subtitle={joinDetails(
          record.cardCount > 0 && t('units.cards', { count: record.cardCount }),
          formatDate(record.at),
        )}
        maxLineCount={2}
      />
    </RowWithActions>
  );
}
