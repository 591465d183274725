import type { ReactNode } from 'react';
import { useCloseOverlay } from '../../hooks/useOverlay';
import { Text } from '../display/Text';
import { Dialog } from './Dialog';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
}: ConfirmOptions & { onConfirm: () => void }): ReactNode {
  const close = useCloseOverlay();

  function confirm(): void {
    onConfirm();
    close();
  }

  return (
    <Dialog
      title={title}
      cancelLabel={cancelLabel}
      confirmButton={{
        label: confirmLabel,
        variant: isDestructive ? 'destructive' : 'primary',
        onPress: confirm,
      }}
    >
      <Text color="onSurfaceVariant">{message}</Text>
    </Dialog>
  );
}
