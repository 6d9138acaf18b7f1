import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole, SurfaceTone } from '@/constants/themes/palette';
import { RADIUS, SIZES, SPACING } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';
import { Text } from './Text';

type ButtonVariant = 'filled' | 'tonal' | 'text' | 'destructive';

export interface ButtonProps extends Omit<PressableSurfaceProps, 'children' | 'tone'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
}

const VARIANT_ROLES: Record<ButtonVariant, { tone?: SurfaceTone; color: ColorRole }> = {
  filled: { tone: 'primary', color: 'onPrimary' },
  tonal: { tone: 'surfaceHigh', color: 'onSurface' },
  text: { color: 'primary' },
  destructive: { tone: 'errorContainer', color: 'onErrorContainer' },
};

export function Button({
  label,
  icon,
  variant = 'filled',
  style,
  ...surfaceProps
}: ButtonProps): ReactElement {
  const { tone, color } = VARIANT_ROLES[variant];

  return (
    <PressableSurface
      aria-label={label}
      tone={tone}
      radius={RADIUS.full}
      verticalInset={SPACING.xs}
      {...surfaceProps}
      style={[styles.button, icon && styles.withIcon, style]}
    >
      {icon && <Icon name={icon} size={SIZES.smallIcon} color={color} />}
      <Text variant="button" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACING.sm,
    paddingStart: 18,
    paddingEnd: 18,
  },
  withIcon: { paddingStart: 14 },
  label: { flexShrink: 1 },
});
