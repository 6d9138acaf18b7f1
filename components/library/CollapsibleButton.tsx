import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/tokens';
import { useIsNarrow } from '@/hooks/useIsNarrow';

interface CollapsibleButtonProps {
  icon: IconName;
  label: string;
  'aria-label'?: string;
  variant: keyof typeof ICON_BUTTON_PROPS;
  onPress: () => void;
}

const PILL_PROPS = { verticalInset: SPACING.xs, style: { width: 56 } };
const ICON_BUTTON_PROPS = {
  filled: { ...PILL_PROPS, tone: 'primary', color: 'onPrimary' },
  tonal: { ...PILL_PROPS, tone: 'surfaceHigh' },
  text: { color: 'primary' },
} as const;

/** A Button that shows only its icon in a narrow layout. The text variant shows it only then. */
export function CollapsibleButton({
  icon,
  variant,
  ...buttonProps
}: CollapsibleButtonProps): ReactElement {
  if (useIsNarrow())
    return <IconButton icon={icon} {...ICON_BUTTON_PROPS[variant]} {...buttonProps} />;
  return (
    <Button
      icon={variant === 'text' ? undefined : icon}
      variant={variant}
      style={styles.button}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1 },
});
