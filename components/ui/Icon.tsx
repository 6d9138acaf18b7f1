import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/constants/themes/palette';
import { SIZES } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Icons that follow the reading direction. Playback symbols are not mirrored. */
const DIRECTIONAL_ICON_NAMES: ReadonlySet<IconName> = new Set([
  'arrow-back',
  'arrow-forward',
  'chevron-left',
  'chevron-right',
  'sort',
]);

/** Decorative: the control that contains it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = SIZES.icon,
  color = 'onSurface',
}: IconProps): ReactElement {
  const { colors, isRightToLeft } = useTheme();
  const isMirrored = isRightToLeft && DIRECTIONAL_ICON_NAMES.has(name);

  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
});

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
