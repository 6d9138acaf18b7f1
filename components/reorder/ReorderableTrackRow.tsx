import { memo, type ReactElement } from 'react';
import { useIsActive } from 'react-native-reorderable-list';

import { useStableCallback } from '@/hooks/useStableCallback';

import { EditableTrackRow, type EditableTrackRowProps } from './EditableTrackRow';
import { RowPositionContext, type RowPosition } from './RowPositionContext';
import type { RowMoves } from './useMoveActions';

/** Binds the index into stable callbacks, so that a shifted row re-renders only its drag handle. */
export const ReorderableTrackRow = memo(function ReorderableTrackRow({
  index,
  rowCount,
  onMove,
  onHandleMove,
  onHandleRender,
  onPlay,
  onToggleSelection,
  ...rowProps
}: Omit<EditableTrackRowProps, keyof RowMoves | 'isDragged'> & RowPosition): ReactElement {
  const isDragged = useIsActive();
  const playRow = useStableCallback(() => onPlay(index));
  const toggleRow = useStableCallback(() => onToggleSelection(index));
  const moveBy = useStableCallback((rowOffset: number) => {
    const toIndex = Math.max(0, Math.min(index + rowOffset, rowCount - 1));
    onMove(index, toIndex);
    return toIndex;
  });

  return (
    <RowPositionContext value={{ index, rowCount, onMove, onHandleMove, onHandleRender }}>
      <EditableTrackRow
        {...rowProps}
        index={0}
        isDragged={isDragged}
        onPlay={playRow}
        onToggleSelection={toggleRow}
        canMoveUp={index > 0}
        canMoveDown={index < rowCount - 1}
        moveBy={moveBy}
      />
    </RowPositionContext>
  );
});
