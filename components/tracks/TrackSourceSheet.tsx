import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import type { TrackSource } from '@/core/library/trackSource';
import { useTrackSourceActions } from '@/hooks/useTrackSourceActions';

import { useQueueActions } from './useQueueActions';

interface TrackSourceSheetProps {
  trackSource: TrackSource;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  extraActions?: readonly SheetAction[];
  /** Called after any action, and not when the sheet is dismissed. */
  onAction?: () => void;
  onClose: () => void;
}

/** The menu of a directory, an album, an artist, a playlist or a selection. */
export function TrackSourceSheet({
  trackSource,
  extraActions = [],
  onAction,
  ...sheetProps
}: TrackSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { playSource, shuffleSource } = useTrackSourceActions();
  const area = trackSource.type === 'directory' ? 'folders' : 'common';

  const actions: SheetAction[] = [
    { icon: 'play-arrow', label: t(`${area}.play`), onPress: () => playSource(trackSource) },
    { icon: 'shuffle', label: t(`${area}.shuffle`), onPress: () => shuffleSource(trackSource) },
    ...useQueueActions(trackSource),
    ...extraActions,
  ];
  const observedActions = actions.map((action) => ({
    ...action,
    onPress: () => {
      action.onPress();
      onAction?.();
    },
  }));

  return <ActionSheet {...sheetProps} actions={observedActions} />;
}
