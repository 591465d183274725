import { ConfirmDialog, type ConfirmOptions } from '../components/overlays/ConfirmDialog';
import { useOpenOverlay } from './useOverlay';

/** Returns a function that asks a question and resolves to whether the reader confirmed. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const openOverlay = useOpenOverlay();
  return async (options) => {
    let isConfirmed = false;
    await openOverlay(<ConfirmDialog {...options} onConfirm={() => (isConfirmed = true)} />);
    return isConfirmed;
  };
}
