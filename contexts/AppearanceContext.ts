import { createContext } from 'react';
import { useStore } from 'zustand';
import type { StoreApi } from 'zustand/vanilla';

import type { Appearance } from '@/store/appearanceStore';

import { useRequiredContext } from './useRequiredContext';

export const AppearanceContext = createContext<StoreApi<Appearance> | null>(null);

export function useAppearance(): [Appearance, (change: Partial<Appearance>) => void] {
  const appearanceStore = useRequiredContext(AppearanceContext, 'AppearanceContext');

  return [useStore(appearanceStore), appearanceStore.setState];
}
