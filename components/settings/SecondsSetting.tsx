import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import type { NumberRange } from '@/constants/limits';
import { SPACING } from '@/constants/tokens';
import { useSetting } from '@/hooks/useStores';

import type { SettingKey } from './settingKey';

interface SecondsSettingProps {
  settingKey: SettingKey<number>;
  label: string;
  range: NumberRange;
}

/** Where the text of a SettingRow begins. */
const TEXT_INDENT = 70;

export function SecondsSetting({ settingKey, label, range }: SecondsSettingProps): ReactElement {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useSetting(settingKey);
  const [draggedSeconds, setDraggedSeconds] = useState<number | null>(null);
  const valueText = t('units.seconds', { seconds: draggedSeconds ?? seconds });

  const commitSeconds = (nextSeconds: number): void => {
    setDraggedSeconds(null);
    setSeconds(nextSeconds);
  };

  return (
    <View style={styles.setting}>
      <View aria-hidden style={styles.caption}>
        <Text variant="secondary" style={styles.label}>
          {label}
        </Text>
        <Text variant="label" color="primary" isTabular>
          {valueText}
        </Text>
      </View>
      <Slider
        label={label}
        value={seconds}
        valueText={valueText}
        range={range}
        onDrag={setDraggedSeconds}
        onCommit={commitSeconds}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { paddingStart: TEXT_INDENT, paddingEnd: SPACING.md, paddingTop: SPACING.xs },
  caption: { flexDirection: 'row', gap: SPACING.sm, marginBottom: -SPACING.xs },
  label: { flex: 1 },
});
