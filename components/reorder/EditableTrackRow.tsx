import { memo, startTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '@/constants/tokens';
import { useOverlay } from '@/contexts/OverlayContext';
import type { EntryId } from '@/core/playlists/entryList';
import type { TrackId } from '@/database/track';
import type { EntryEditor } from '@/hooks/entryEditor';
import { useTrack } from '@/hooks/useTrack';
import type { TrackRowBinding } from '@/hooks/useTrackList';

import { createRemoveAction } from './createRemoveAction';
import { DragHandle } from './DragHandle';
import { SwipeableRow } from './SwipeableRow';
import { useMoveActions, type RowMoves } from './useMoveActions';
import { TrackRow } from '../tracks/TrackRow';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { createThemedStyles } from '../ui/createThemedStyles';
import { Surface } from '../ui/Surface';

export interface EditableTrackRowProps
  extends TrackRowBinding, RowMoves, Pick<EntryEditor, 'removeLabel' | 'removeEntries'> {
  entryId: EntryId;
  trackId: TrackId;
  isCurrent?: boolean;
  isDragged: boolean;
}

export const EditableTrackRow = memo(function EditableTrackRow({
  entryId,
  isDragged,
  canMoveUp,
  canMoveDown,
  moveBy,
  removeLabel,
  removeEntries,
  ...rowProps
}: EditableTrackRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showOverlay } = useOverlay();
  const moveLabel = t('reorder.moveTrack', { title: useTrack(rowProps.trackId)?.title ?? '' });

  const moveActions = useMoveActions({ canMoveUp, canMoveDown, moveBy });
  const removeAction = createRemoveAction({ removeLabel, removeEntries }, [entryId]);
  const gestureActions = [...moveActions, removeAction];
  const moveMenuAction: SheetAction = {
    icon: 'swap-vert',
    label: t('reorder.move'),
    // As a transition, the closing renders after the moved rows.
    onPress: () =>
      showOverlay((close) => (
        <ActionSheet
          title={moveLabel}
          actions={moveActions}
          onClose={() => startTransition(close)}
        />
      )),
  };

  return (
    <SwipeableRow
      endAction={{ ...removeAction, label: t('common.remove') }}
      isEnabled={rowProps.isSelected === null && !isDragged}
    >
      {isDragged && (
        <Surface tone="surfaceHigh" isOpaque radius={RADIUS.card} style={styles.card} />
      )}
      <TrackRow
        {...rowProps}
        extraActions={moveActions.length > 0 ? [moveMenuAction, removeAction] : [removeAction]}
        trailing={<DragHandle label={moveLabel} />}
        accessibilityActions={gestureActions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          gestureActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
      />
    </SwipeableRow>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: SPACING.xs,
    end: SPACING.xs,
    boxShadow: `0 4px 12px -2px ${colors.scrim}`,
  },
}));
