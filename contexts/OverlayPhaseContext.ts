import { createContext, useContext } from 'react';

/** `covered`: another overlay is above it. `closing`: it stays mounted for its exit animation. */
type OverlayPhase = 'active' | 'covered' | 'closing';

export const OverlayPhaseContext = createContext<OverlayPhase>('active');

export function useOverlayPhase(): OverlayPhase {
  return useContext(OverlayPhaseContext);
}
