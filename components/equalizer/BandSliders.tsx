import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { LeftToRight } from '@/components/ui/LeftToRight';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '@/constants/tokens';
import { useFormatters } from '@/contexts/FormattersContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { getActiveGains, setBandGain } from '@/core/equalizer/activePreset';
import { BAND_FREQUENCIES_HZ } from '@/core/equalizer/bands';

import { GainSlider } from './GainSlider';

const SLIDER_HEIGHT_RATIO = 0.38;

export function BandSliders(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { settingsStore } = useRuntime();
  const settings = useStore(settingsStore);
  const sliderHeight = useWindowDimensions().height * SLIDER_HEIGHT_RATIO;
  const gainsDb = getActiveGains(settings);
  const isCompact = settings.eqBandCount === 10;
  const labelProps = {
    isCentered: true,
    numberOfLines: 1,
    maxFontSizeMultiplier: isCompact ? 1 : MAX_BAR_FONT_SCALE,
    'aria-hidden': true,
  };

  const renderBand = (frequencyHz: number, bandIndex: number): ReactElement => {
    const gainDb = gainsDb[bandIndex] ?? 0;
    const gain = `${['−', '', '+'][Math.sign(gainDb) + 1]}${formatNumber(Math.abs(gainDb))}`;
    const gainText = t('equalizer.gain', { gain });
    const frequency =
      frequencyHz < 1000
        ? formatNumber(frequencyHz)
        : t('equalizer.kilohertz', { value: frequencyHz / 1000 });

    return (
      <View key={frequencyHz} style={styles.band}>
        <Text variant="tabLabel" {...labelProps}>
          {isCompact ? gain : gainText}
        </Text>
        <GainSlider
          label={t('equalizer.bandLabel', { frequency })}
          value={gainDb}
          valueText={gainText}
          height={sliderHeight}
          isActive={settings.isEqEnabled}
          onCommit={(nextGainDb) =>
            settingsStore.setState((state) => ({
              ...setBandGain(state, bandIndex, nextGainDb),
              isEqEnabled: true,
            }))
          }
        />
        <Text variant={isCompact ? 'caption' : 'secondary'} {...labelProps}>
          {frequency}
        </Text>
      </View>
    );
  };

  return (
    <Surface radius={RADIUS.group} style={styles.card}>
      <LeftToRight style={styles.bands}>
        {BAND_FREQUENCIES_HZ[settings.eqBandCount].map(renderBand)}
      </LeftToRight>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: SPACING.xs, paddingVertical: 22, paddingHorizontal: SPACING.sm },
  bands: { flexDirection: 'row' },
  band: { flex: 1, gap: SPACING.sm },
});
