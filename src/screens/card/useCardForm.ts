import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CardInput } from '../../domain/library/cards';
import {
  hasErrors,
  parseCardForm,
  validateCardForm,
  type CardForm,
  type FieldErrors,
} from '../../domain/validation';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useToast } from '../../hooks/useToast';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { LibraryChange } from '../../store/write';

interface CardFormOptions {
  initialEdits?: Partial<CardForm>;
  /** Lets the screen close without asking about unsaved changes. */
  isDiscardable?: boolean;
}

export interface CardFormState {
  values: CardForm;
  /** Empty until the first submission. */
  errors: FieldErrors<CardForm>;
  isSaving: boolean;
  setValues: (values: Partial<CardForm>) => void;
  /** Validates, saves and closes the screen. Resolves to whether it did. */
  submit: (createChange: (input: CardInput) => LibraryChange) => Promise<boolean | undefined>;
}

/** Keeps only the reader's edits, so that a field left alone follows `storedValues` if those change. */
export function useCardForm(
  storedValues: CardForm,
  { initialEdits = {}, isDiscardable = false }: CardFormOptions,
): CardFormState {
  const { t } = useTranslation();
  const saveChange = useSaveChange();
  const showToast = useToast();
  const [edits, setEdits] = useState(initialEdits);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const values = { ...storedValues, ...edits };
  const errors = validateCardForm(values);
  const closeScreen = useUnsavedChangesGuard(!isDiscardable && !isEqual(values, storedValues));

  const [submit, isSaving] = useExclusiveAction(async (createChange: (input: CardInput) => LibraryChange) => {
    setWasSubmitted(true);
    if (hasErrors(errors)) {
      showToast(t('card.checkFields'));
      return false;
    }
    const isSaved = await saveChange(createChange(parseCardForm(values)));
    if (isSaved) closeScreen();
    return isSaved;
  });

  return {
    values,
    errors: wasSubmitted ? errors : {},
    isSaving,
    submit,
    setValues: (newValues) => setEdits((currentEdits) => ({ ...currentEdits, ...newValues })),
  };
}
