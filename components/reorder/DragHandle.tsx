import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { RADIUS, SIZES } from '@/constants/tokens';

import { useRowPosition } from './RowPositionContext';
import { createThemedStyles } from '../ui/createThemedStyles';
import { getSliderProps } from '../ui/getSliderProps';
import { Icon } from '../ui/Icon';

/** On a slider these keys select the lowest and the highest value; in a list, the top and bottom. */
const SLIDER_KEYS: Record<string, string> = { Home: 'End', End: 'Home' };

/** A vertical slider to a keyboard and a screen reader: a higher value is nearer the top. */
export function DragHandle({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { index, rowCount, onHandleMove, onHandleRender } = useRowPosition();
  const startDrag = useReorderableDrag();
  const sliderProps = getSliderProps({
    label,
    value: rowCount - index,
    valueText: t('reorder.position', { position: index + 1, total: rowCount }),
    range: { min: 1, max: rowCount },
    onCommit: (value) => onHandleMove(index, rowCount - value),
  });

  return (
    <View
      {...sliderProps}
      ref={(handle) => onHandleRender(index, handle)}
      onKeyDown={(event) =>
        sliderProps.onKeyDown?.({
          key: SLIDER_KEYS[event.key] ?? event.key,
          preventDefault: () => event.preventDefault(),
        })
      }
      // Not Pressable, whose press-in delay would let the list scroll first.
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      style={styles.handle}
    >
      <Icon name="drag-handle" color="onSurfaceVariant" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    outlineColor: colors.primary,
    cursor: 'pointer',
    touchAction: 'none',
  },
}));
