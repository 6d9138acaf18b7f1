import { startTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import type { SortSettingKey } from '@/constants/sortOrders';
import { MAX_BAR_FONT_SCALE, RADIUS, SIZES, SPACING } from '@/constants/tokens';
import { useOverlay } from '@/contexts/OverlayContext';
import { useSetting } from '@/hooks/useStores';

import { SortSheet, type SortSheetProps } from './SortSheet';

interface SortButtonProps<Key extends SortSettingKey> extends Omit<SortSheetProps<Key>, 'onClose'> {
  /** Replaces the name of the current sort field. */
  fieldLabel?: string;
}

export function SortButton<Key extends SortSettingKey>({
  fieldLabel,
  ...sheetProps
}: SortButtonProps<Key>): ReactElement {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();
  const [{ field, direction }] = useSetting<SortSettingKey>(sheetProps.settingKey);
  const label = fieldLabel ?? t(`sort.fields.${field}`);
  // As a transition, the closing renders while SQLite reads the new order, and not before it.
  const showSheet = (): void =>
    showOverlay((close) => <SortSheet {...sheetProps} onClose={() => startTransition(close)} />);

  return (
    <PressableSurface
      aria-label={t('sort.current', { field: label, direction: t(`sort.${direction}`) })}
      radius={RADIUS.full}
      verticalInset={SPACING.xs}
      onPress={showSheet}
      style={styles.button}
    >
      <Text variant="label" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
      <Icon
        name={direction === 'ascending' ? 'arrow-upward' : 'arrow-downward'}
        size={18}
        color="onSurfaceVariant"
      />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
  },
});
