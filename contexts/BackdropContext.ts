import { createContext } from 'react';

/** The URI of the current track's artwork. null without one, and before the runtime has started. */
export const BackdropContext = createContext<string | null>(null);
