import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/constants/themes/palette';
import { RADIUS, SIZES } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';

interface IconButtonProps extends Omit<PressableSurfaceProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorRole;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  color,
  iconSize,
  style,
  ...surfaceProps
}: IconButtonProps): ReactElement {
  return (
    <PressableSurface
      aria-label={label}
      radius={RADIUS.full}
      {...surfaceProps}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
