import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useCloseOverlay } from '../../hooks/useOverlay';
import { useToast } from '../../hooks/useToast';
import { deleteAllData } from '../../store/deleteAllData';
import { useAppDispatch } from '../../store/hooks';
import { TextField } from '../controls/TextField';
import { Text } from '../display/Text';
import { Dialog } from './Dialog';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllDialog({ onDeleted }: { onDeleted?: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const close = useCloseOverlay();
  const showToast = useToast();
  const tryOperation = useFailureToast();
  const [text, setText] = useState('');

  const [deleteData, isDeleting] = useExclusiveAction(async () => {
    if ((await tryOperation('save', dispatch(deleteAllData()))) === null) return;
    close();
    showToast(t('deleteAll.done'));
    onDeleted?.();
  });

  return (
    <Dialog
      title={t('deleteAll.title')}
      confirmButton={{
        label: t('deleteAll.confirm'),
        variant: 'destructive',
        isDisabled: text.trim() !== CONFIRMATION_WORD,
        isBusy: isDeleting,
        onPress: deleteData,
      }}
    >
      <Text color="onSurfaceVariant">{t('deleteAll.message')}</Text>
      <TextField
        label={t('deleteAll.prompt', { word: CONFIRMATION_WORD })}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Dialog>
  );
}
