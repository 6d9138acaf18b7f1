import { createContext, type RefObject } from 'react';
import type { View } from 'react-native';

/** The view that Android blurs. Provided only outside that view, which cannot contain its blur. */
export const BlurTargetContext = createContext<RefObject<View | null> | undefined>(undefined);
