import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { BandCountSelector } from '@/components/equalizer/BandCountSelector';
import { BandSliders } from '@/components/equalizer/BandSliders';
import { PresetActions } from '@/components/equalizer/PresetActions';
import { PresetChips } from '@/components/equalizer/PresetChips';
import { WrappingRow } from '@/components/equalizer/WrappingRow';
import { DetailLayout } from '@/components/navigation/DetailLayout';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { CONTENT_COLUMN_STYLE, SPACING } from '@/constants/tokens';
import { useEqPresets } from '@/hooks/useEqPresets';
import { useSetting } from '@/hooks/useStores';

export function EqualizerScreen(): ReactElement {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = useSetting('isEqEnabled');
  const eqPresets = useEqPresets();
  const title = t('equalizer.title');

  return (
    <DetailLayout
      title={title}
      actions={<Switch label={title} value={isEnabled} onValueChange={setIsEnabled} />}
    >
      {eqPresets && (
        <ScrollView contentContainerStyle={styles.content}>
          <WrappingRow style={styles.summary}>
            <BandCountSelector />
            <Text variant="rowTitle" accessibilityLiveRegion="polite" numberOfLines={1}>
              {eqPresets.activePreset?.name ?? t('equalizer.unsavedPreset')}
            </Text>
          </WrappingRow>
          <BandSliders />
          <PresetChips {...eqPresets} />
          <PresetActions {...eqPresets} />
        </ScrollView>
      )}
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN_STYLE,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  summary: { justifyContent: 'space-between' },
});
