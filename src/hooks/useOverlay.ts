import { createContext, useContext, type ReactNode } from 'react';
import { useRequiredContext } from './useRequiredContext';

/** Shows a sheet or a dialog above the navigator, and resolves when it closes. Its props are never updated. */
export type OpenOverlay = (overlay: ReactNode) => Promise<void>;

export const OpenOverlayContext = createContext<OpenOverlay | null>(null);
export const CloseOverlayContext = createContext<(() => void) | null>(null);
export const HasOverlayContext = createContext(false);

export function useOpenOverlay(): OpenOverlay {
  return useRequiredContext(OpenOverlayContext);
}

/** Returns the function that closes the overlay in which the calling component is rendered. */
export function useCloseOverlay(): () => void {
  return useRequiredContext(CloseOverlayContext);
}

export function useHasOverlay(): boolean {
  return useContext(HasOverlayContext);
}
