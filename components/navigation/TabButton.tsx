import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '@/constants/tokens';
import { useIsNarrow } from '@/hooks/useIsNarrow';

interface TabButtonProps {
  icon: IconName;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ icon, label, isSelected, onPress }: TabButtonProps): ReactElement {
  const isNarrow = useIsNarrow();

  return (
    <PressableSurface
      // VoiceOver speaks no role for `tab`.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={isSelected}
      radius={RADIUS.card}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.indicator}>
        {isSelected && (
          <Surface tone="primaryContainer" radius={RADIUS.full} style={StyleSheet.absoluteFill} />
        )}
        <Icon name={icon} color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'} />
      </View>
      <Text
        variant="tabLabel"
        color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={isNarrow && styles.condensedLabel}
      >
        {label}
      </Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, gap: SPACING.xs, paddingTop: 10, paddingBottom: 2 },
  indicator: {
    width: '82%',
    maxWidth: 64,
    height: 32,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Fits six full-width characters in a fifth of 320 points.
  condensedLabel: { fontSize: 10.5, letterSpacing: -0.4 },
});
