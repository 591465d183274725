import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UNKNOWN_AUTHOR, type BookIdentity } from '../../domain/library/bookIdentity';
import { hasErrors, validateBookIdentity } from '../../domain/validation';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useCloseOverlay } from '../../hooks/useOverlay';
import { useGuardedOverlayClose } from '../../hooks/useUnsavedChangesGuard';
import { TextField } from '../controls/TextField';
import { Dialog } from '../overlays/Dialog';

interface BookDialogProps {
  heading: string;
  initialIdentity: BookIdentity;
  /** The dialog stays open if this resolves to false. */
  onSave: (identity: BookIdentity) => Promise<boolean>;
}

export function BookDialog({ heading, initialIdentity, onSave }: BookDialogProps): ReactNode {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const [title, setTitle] = useState(initialIdentity.title);
  const [author, setAuthor] = useState(initialIdentity.author);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const dismiss = useGuardedOverlayClose(
    title !== initialIdentity.title || author !== initialIdentity.author,
  );
  const errors = validateBookIdentity({ title, author });
  const visibleErrors = wasSubmitted ? errors : {};

  const [save, isSaving] = useExclusiveAction(async () => {
    setWasSubmitted(true);
    if (!hasErrors(errors) && (await onSave({ title, author }))) close();
  });

  return (
    <Dialog
      title={heading}
      onDismiss={dismiss}
      confirmButton={{ label: t('common.save'), isBusy: isSaving, onPress: save }}
    >
      <TextField
        label={t('book.title')}
        value={title}
        onChangeText={setTitle}
        error={visibleErrors.title}
        autoCapitalize="words"
        autoFocus
      />
      <TextField
        label={t('book.author')}
        placeholder={UNKNOWN_AUTHOR}
        value={author}
        onChangeText={setAuthor}
        onSubmitEditing={save}
        error={visibleErrors.author}
        autoCapitalize="words"
        returnKeyType="done"
      />
    </Dialog>
  );
}
