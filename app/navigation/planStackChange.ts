import { shallow } from 'zustand/vanilla/shallow';

import { isWithinDirectory } from '@/core/library/paths';

interface StackRoute {
  name: string;
  params?: object;
}

interface StackChange {
  popCount: number;
  shouldPush: boolean;
}

function getDirectoryPath({ params }: StackRoute): string | null {
  return params && 'directoryPath' in params ? String(params.directoryPath) : null;
}

function isDescendant(route: StackRoute, target: StackRoute): boolean {
  const path = getDirectoryPath(route);
  const targetPath = getDirectoryPath(target);
  return (
    path !== null &&
    targetPath !== null &&
    path !== targetPath &&
    isWithinDirectory(path, targetPath)
  );
}

/** Pops the directories below `target`, so that Back always goes up, and never repeats a screen. */
export function planStackChange(routes: readonly StackRoute[], target: StackRoute): StackChange {
  const topIndex = routes.findLastIndex((route) => !isDescendant(route, target));
  const topRoute = routes[topIndex];

  return {
    popCount: routes.length - 1 - topIndex,
    shouldPush: topRoute?.name !== target.name || !shallow(topRoute.params, target.params),
  };
}
