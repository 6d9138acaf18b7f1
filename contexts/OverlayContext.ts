import { createContext, type ReactNode } from 'react';

import { useRequiredContext } from './useRequiredContext';

export type RenderOverlay = (close: () => void) => ReactNode;

export interface OverlayController {
  /** Shows a Sheet or a Dialog above every screen, and above the overlays that are open. */
  showOverlay: (renderOverlay: RenderOverlay) => void;
}

export const OverlayContext = createContext<OverlayController | null>(null);

export function useOverlay(): OverlayController {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}
