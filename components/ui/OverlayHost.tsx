import {
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';

import { DURATIONS_MS } from '@/constants/tokens';
import { OverlayContext, type OverlayController } from '@/contexts/OverlayContext';
import { OverlayPhaseContext } from '@/contexts/OverlayPhaseContext';

import { FocusScope } from './FocusScope';
import { SnackbarHost } from './SnackbarHost';
import { useRegionShortcut } from './useRegionShortcut';

interface Overlay {
  id: number;
  content: ReactNode;
  isClosing: boolean;
}

/**
 * Draws overlays and the snackbar above `children`. React Native's Modal is a separate window,
 * which covers the snackbar, and iOS cannot present one while another is closing.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [overlays, setOverlays] = useState<readonly Overlay[]>([]);
  const nextId = useRef(0);
  const openOverlays = overlays.filter(({ isClosing }) => !isClosing);
  const isCovered = openOverlays.length > 0;
  useRegionShortcut();

  const controller = useMemo<OverlayController>(
    () => ({
      showOverlay: (renderOverlay) => {
        const id = nextId.current++;
        const removeOverlay = (): void =>
          setOverlays((all) => all.filter((other) => other.id !== id));
        const closeOverlay = (): void => {
          setOverlays((all) =>
            all.map((other) => (other.id === id ? { ...other, isClosing: true } : other)),
          );
          setTimeout(removeOverlay, DURATIONS_MS.exit);
        };
        const overlay = { id, content: renderOverlay(closeOverlay), isClosing: false };
        Keyboard.dismiss();
        setOverlays((all) => [...all, overlay]);
      },
    }),
    [],
  );

  return (
    <OverlayContext value={controller}>
      <FocusScope
        isActive={!isCovered}
        aria-hidden={isCovered}
        inert={isCovered}
        collapsable={false}
      >
        {children}
      </FocusScope>
      {overlays.map((overlay) => {
        const inactivePhase = overlay.isClosing ? 'closing' : 'covered';
        const phase = overlay === openOverlays.at(-1) ? 'active' : inactivePhase;
        return (
          <OverlayPhaseContext key={overlay.id} value={phase}>
            {overlay.content}
          </OverlayPhaseContext>
        );
      })}
      <SnackbarHost isAtTop={isCovered} />
    </OverlayContext>
  );
}
