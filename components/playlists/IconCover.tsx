import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/tokens';

import { Icon, type IconName } from '../ui/Icon';
import { Surface } from '../ui/Surface';

export interface CoverShape {
  size: number;
  radius: number;
}

const ICON_SIZE_RATIO = 0.4;

/** The cover of a collection, and of a playlist without tracks. */
export function IconCover({ icon, size, radius }: CoverShape & { icon: IconName }): ReactElement {
  return (
    <Surface
      tone="primaryContainer"
      radius={radius}
      style={[styles.cover, { width: size, height: size }]}
    >
      <Icon
        name={icon}
        size={Math.max(SIZES.icon, size * ICON_SIZE_RATIO)}
        color="onPrimaryContainer"
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
});
