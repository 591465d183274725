import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/controls/TextField';
import { Dialog } from '../../components/overlays/Dialog';
import { ensureLabels, renameLabel } from '../../domain/library/labels';
import type { Label, LabelKind } from '../../domain/types';
import { validateLabelName, type FieldError } from '../../domain/validation';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useCloseOverlay } from '../../hooks/useOverlay';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useGuardedOverlayClose } from '../../hooks/useUnsavedChangesGuard';
import { useAppSelector } from '../../store/hooks';
import { selectLibrary } from '../../store/selectors';
import type { LibraryChange } from '../../store/write';

interface LabelNameDialogProps {
  kind: LabelKind;
  /** The label to rename. Without it, the dialog creates one. */
  label?: Label;
}

export function LabelNameDialog({ kind, label }: LabelNameDialogProps): ReactNode {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const saveChange = useSaveChange();
  const labels = useAppSelector((state) => selectLibrary(state)[kind]);
  const initialName = label?.name ?? '';
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<FieldError>();
  const dismiss = useGuardedOverlayClose(name !== initialName);

  const applyName: LibraryChange = (library, context) =>
    label ? renameLabel(library, kind, label.id, name) : ensureLabels(library, kind, [name], context).library;

  const [save, isSaving] = useExclusiveAction(async () => {
    const otherLabels = labels.filter(({ id }) => id !== label?.id);
    const nameError = validateLabelName(name, otherLabels);
    setError(nameError);
    if (!nameError && (await saveChange(applyName))) close();
  });

  function changeName(text: string): void {
    setName(text);
    setError(undefined);
  }

  return (
    <Dialog
      title={label ? t(`labels.${kind}.rename`) : t(`labels.${kind}.new`)}
      onDismiss={dismiss}
      confirmButton={{ label: t('common.save'), isBusy: isSaving, onPress: save }}
    >
      <TextField
        autoFocus
        label={t('labels.name')}
        value={name}
        error={error}
        onChangeText={changeName}
        onSubmitEditing={save}
        autoCapitalize="none"
        returnKeyType="done"
      />
    </Dialog>
  );
}
