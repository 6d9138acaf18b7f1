import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '@/constants/tokens';

import { createThemedStyles } from './createThemedStyles';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';
import { Text } from './Text';

interface ChipProps extends Omit<PressableSurfaceProps, 'children' | 'tone' | 'style'> {
  label: string;
  isSelected: boolean;
  /** `radio` is one choice of several; `checkbox` is a filter. */
  role?: 'radio' | 'checkbox';
}

const VERTICAL_INSET = 6;

export function Chip({
  label,
  isSelected,
  role = 'radio',
  ...surfaceProps
}: ChipProps): ReactElement {
  const styles = useStyles();

  return (
    <PressableSurface
      role={role}
      aria-checked={isSelected}
      tone={isSelected ? 'primaryContainer' : undefined}
      radius={RADIUS.artwork}
      verticalInset={VERTICAL_INSET}
      {...surfaceProps}
      style={styles.chip}
    >
      {!isSelected && <View style={styles.outline} />}
      <Text
        variant="label"
        color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
        numberOfLines={1}
      >
        {label}
      </Text>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  outline: {
    position: 'absolute',
    top: VERTICAL_INSET,
    bottom: VERTICAL_INSET,
    start: 0,
    end: 0,
    borderWidth: 1,
    borderRadius: RADIUS.artwork,
    borderColor: colors.outline,
  },
}));
